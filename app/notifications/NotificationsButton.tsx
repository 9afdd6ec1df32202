import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { IconButton } from "@/components/IconButton";
import { MAX_DISPLAYED_UNREAD_COUNT } from "@/services/queries/notificationQueries";

import { useUnreadNotifications } from "./useUnreadNotifications";

export function NotificationsButton(): ReactElement {
  const navigation = useNavigation();
  const unreadCount = useUnreadNotifications()?.length ?? 0;

  return (
    <IconButton
      icon="notifications-outline"
      label="Notifications"
      badgeCount={unreadCount}
      maxBadgeCount={MAX_DISPLAYED_UNREAD_COUNT}
      onPress={() => navigation.navigate("Notifications")}
    />
  );
}
