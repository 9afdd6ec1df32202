import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { type ReactElement, useContext } from "react";
import { StyleSheet, View } from "react-native";

import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";

import { TabBarItem, type TabDefinition } from "./TabBarItem";

interface TabBarProps extends BottomTabBarProps {
  tabs: TabDefinition[];
}

export function TabBar({ tabs, state, navigation, insets }: TabBarProps): ReactElement {
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const selectedRouteName = state.routeNames[state.index];

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
    >
      {tabs.map((tab) => (
        <TabBarItem
          key={tab.routeName}
          tab={tab}
          isSelected={tab.routeName === selectedRouteName}
          onPress={() => navigation.navigate(tab.routeName)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", backgroundColor: colors.surfaceRaised },
});
