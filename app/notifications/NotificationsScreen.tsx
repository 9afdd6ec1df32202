import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useEffect, useState } from "react";

import { EmptyState } from "@/components/EmptyState";
import { ServiceBellIllustration } from "@/components/illustrations/ServiceBellIllustration";
import { QueryList } from "@/components/QueryList";
import { Screen } from "@/components/Screen";
import { useSession } from "@/contexts/SessionContext";
import { useNow } from "@/hooks/useNow";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { buildNotificationsQuery } from "@/services/queries/notificationQueries";

import { NotificationRow } from "./NotificationRow";
import { PushPermissionCard } from "./PushPermissionCard";
import { useMarkNotificationRead } from "./useMarkNotificationRead";
import { useOpenNotification } from "./useOpenNotification";
import { useUnreadNotifications } from "./useUnreadNotifications";

/** Marks every unread notification read while the screen is in view, and returns the ids of those that were unread. */
function useNewNotificationIds(): string[] {
  const isFocused = useIsFocused();
  const unreadNotifications = useUnreadNotifications();
  const markNotificationRead = useMarkNotificationRead();
  const [newIds, setNewIds] = useState<string[]>([]);

  const addedIds = (unreadNotifications ?? []).map(({ id }) => id).filter((id) => !newIds.includes(id));
  if (addedIds.length > 0) {
    setNewIds([...newIds, ...addedIds]);
  }
  useEffect(() => {
    if (isFocused) {
      unreadNotifications?.forEach(({ id }) => markNotificationRead(id));
    }
  }, [isFocused, markNotificationRead, unreadNotifications]);

  return newIds;
}

export function NotificationsScreen(): ReactElement {
  const notifications = usePagedQuery(buildNotificationsQuery(useSession().userId));
  const newIds = useNewNotificationIds();
  const openNotification = useOpenNotification();
  const nowMs = useNow();

  return (
    <Screen title="Notifications" isScrollable={false}>
      <QueryList
        query={notifications}
        header={<PushPermissionCard />}
        getItemKey={({ id }) => id}
        renderItem={(notification) => (
          <NotificationRow
            notification={notification}
            isNew={newIds.includes(notification.id)}
            nowMs={nowMs}
            onPress={() => openNotification(notification)}
          />
        )}
        emptyState={
          <EmptyState
            illustration={<ServiceBellIllustration />}
            title="All quiet"
            message="Your news will appear here."
          />
        }
      />
    </Screen>
  );
}
