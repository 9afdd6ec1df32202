import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";

import { TabBar } from "@/components/TabBar";
import type { TabDefinition } from "@/components/TabBarItem";

const Tabs = createBottomTabNavigator();

interface TabNavigatorProps {
  tabs: TabDefinition[];
}

export function TabNavigator({ tabs }: TabNavigatorProps): ReactElement {
  return (
    <Tabs.Navigator
      initialRouteName={tabs.find((tab) => tab.isRaised)?.routeName}
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} tabs={tabs} />}
    >
      {tabs.map(({ routeName, component }) => (
        <Tabs.Screen key={routeName} name={routeName} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
