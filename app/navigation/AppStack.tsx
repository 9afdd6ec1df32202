import { DarkTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { createStackNavigator, type StackNavigationOptions } from "@react-navigation/stack";
import type { ComponentType, PropsWithChildren, ReactElement } from "react";

import { colors } from "@/constants/colors";

import { navigationRef } from "./navigationRef";
import type { ScreenTable } from "./routes";

const Stack = createStackNavigator();

const THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, card: colors.background, text: colors.text },
};

const SCREEN_OPTIONS: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };

interface AppStackProps extends PropsWithChildren {
  screens: ScreenTable;
}

/** The app's one stack. `children` render beside it, with access to navigation. */
export function AppStack({ screens, children }: AppStackProps): ReactElement {
  return (
    <NavigationContainer ref={navigationRef} theme={THEME}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component as ComponentType} />
        ))}
      </Stack.Navigator>
      {children}
    </NavigationContainer>
  );
}
