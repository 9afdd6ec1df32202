import type { ReactElement } from "react";

import type { TabDefinition } from "@/components/TabBarItem";

import { TabNavigator } from "../navigation/TabNavigator";
import { CoachArticlesScreen } from "./CoachArticlesScreen";
import { CoachProfileScreen } from "./CoachProfileScreen";

const TABS: TabDefinition[] = [
  {
    routeName: "CoachArticles",
    component: CoachArticlesScreen,
    label: "Articles",
    icon: "book-outline",
    selectedIcon: "book",
  },
  {
    routeName: "CoachProfile",
    component: CoachProfileScreen,
    label: "Profile",
    icon: "person-outline",
    selectedIcon: "person",
  },
];

export function CoachTabsScreen(): ReactElement {
  return <TabNavigator tabs={TABS} />;
}
