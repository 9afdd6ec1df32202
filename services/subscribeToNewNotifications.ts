import type { UserNotification } from "@/domain/models/notification";
import type { EpochMs } from "@/domain/time";

import type { PushRegistration } from "./adapters/Push";
import type { Backend, Unsubscribe } from "./backend/Backend";
import { buildUnreadNotificationsQuery } from "./queries/notificationQueries";

/** Displays each notification that arrives after the first result, once and oldest first. */
export function subscribeToNewNotifications(
  backend: Backend,
  { userId, shouldDisplay, onError }: PushRegistration,
  displayNotification: (notification: UserNotification) => void,
): Unsubscribe {
  let initialNewestAt: EpochMs | null = null;
  const handledKeys = new Set<string>();

  return backend.subscribeToQuery(buildUnreadNotificationsQuery(userId), {
    onData(notifications) {
      initialNewestAt ??= notifications[0]?.createdAt ?? 0;
      for (const notification of [...notifications].reverse()) {
        // A conversation reuses one notification id for its messages.
        const key = `${notification.id}/${notification.createdAt}`;
        if (notification.createdAt > initialNewestAt && !handledKeys.has(key)) {
          handledKeys.add(key);
          if (shouldDisplay(notification)) {
            displayNotification(notification);
          }
        }
      }
    },
    onError(error) {
      // The listener loses its permission at sign-out, suspension and deletion.
      if (error.reason !== "permissionDenied") {
        onError(error);
      }
    },
  });
}
