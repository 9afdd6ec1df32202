import { type BottomTabBarProps, TabBarLayoutCallbackContext } from "@react-navigation/bottom-tabs";
import { type ReactElement, useContext } from "react";
import { StyleSheet, View } from "react-native";

import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";

import { TabBarItem, type TabDefinition } from "./TabBarItem";

interface TabBarProps extends BottomTabBarProps {
  tabs: TabDefinition[];
}

export function TabBar({ tabs, state, navigation, insets }: TabBarProps): ReactElement {
  const reportLayout = useContext(TabBarLayoutCallbackContext);
  const selectedRoute = state.routes[state.index];

  function handlePress(routeName: string): void {
    if (routeName === selectedRoute?.name) {
      // `useScrollToTop` listens for this event.
      navigation.emit({ type: "tabPress", target: selectedRoute.key, canPreventDefault: true });
    } else {
      navigation.navigate(routeName);
    }
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}
      onLayout={({ nativeEvent }) => reportLayout?.(nativeEvent.layout)}
    >
      {tabs.map((tab) => (
        <TabBarItem
          key={tab.routeName}
          tab={tab}
          isSelected={tab.routeName === selectedRoute?.name}
          onPress={() => handlePress(tab.routeName)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", paddingHorizontal: spacing.xs, backgroundColor: colors.surfaceRaised },
});
