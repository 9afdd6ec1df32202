import type { ReactElement } from "react";

import { ChatsScreen } from "../chat/ChatsScreen";
import { useUnreadChatCount } from "../chat/useUnreadChatCount";
import { CommunityScreen } from "../community/CommunityScreen";
import { CompanionScreen } from "../companion/CompanionScreen";
import { DatesScreen } from "../dates/DatesScreen";
import { useDatesBadgeCount } from "../dates/useDatesBadgeCount";
import { TodayScreen } from "../matches/TodayScreen";
import { TabNavigator } from "./TabNavigator";

export function MemberTabs(): ReactElement {
  const datesBadgeCount = useDatesBadgeCount();
  const unreadChatCount = useUnreadChatCount();

  return (
    <TabNavigator
      tabs={[
        {
          routeName: "Dates",
          component: DatesScreen,
          label: "Dates",
          icon: "calendar-outline",
          selectedIcon: "calendar",
          badgeCount: datesBadgeCount,
        },
        {
          routeName: "Chats",
          component: ChatsScreen,
          label: "Chats",
          icon: "chatbubbles-outline",
          selectedIcon: "chatbubbles",
          badgeCount: unreadChatCount,
        },
        {
          routeName: "Today",
          component: TodayScreen,
          label: "Today",
          icon: "wine",
          selectedIcon: "wine",
          isRaised: true,
        },
        {
          routeName: "Companion",
          component: CompanionScreen,
          label: "Companion",
          icon: "sparkles-outline",
          selectedIcon: "sparkles",
        },
        {
          routeName: "Community",
          component: CommunityScreen,
          label: "Community",
          icon: "storefront-outline",
          selectedIcon: "storefront",
        },
      ]}
    />
  );
}
