import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { useAdapters } from "@/contexts/AdaptersContext";
import { useSession } from "@/contexts/SessionContext";
import { getReadMarkerId } from "@/domain/chat";
import type { EpochMs } from "@/domain/time";
import { getQueryData } from "@/hooks/getQueryData";
import { useDocument } from "@/hooks/useDocument";
import { useIsAppActive } from "@/hooks/useIsAppActive";
import { useQuery } from "@/hooks/useQuery";
import { buildUnreadChatNotificationQuery } from "@/services/queries/chatQueries";

/** While the thread is on screen, advances the read marker to `lastReceivedAt` and marks the notification read. */
export function useMarkThreadRead(conversationId: string, lastReceivedAt: EpochMs | null): void {
  const { backend, crashReporter } = useAdapters();
  const { userId } = useSession();
  const isFocused = useIsFocused();
  const isVisible = useIsAppActive() && isFocused;
  const markerId = getReadMarkerId(conversationId, userId);
  const readMarker = getQueryData(useDocument("readMarkers", markerId));
  const notifications = useQuery(buildUnreadChatNotificationQuery(userId, conversationId), { isPersisted: false });
  const notificationId = getQueryData(notifications)?.[0]?.id;

  const advanceReadMarker = useEffectEvent((readAt: EpochMs) => {
    if (readAt > (readMarker?.readAt ?? 0)) {
      backend
        .saveDocument("readMarkers", markerId, { userId, conversationId, readAt, isUnread: false })
        .catch(crashReporter.reportError);
    }
  });

  useEffect(() => {
    if (isVisible && lastReceivedAt !== null) {
      advanceReadMarker(lastReceivedAt);
    }
  }, [isVisible, lastReceivedAt]);

  useEffect(() => {
    if (isVisible && notificationId !== undefined) {
      backend.saveDocument("notifications", notificationId, { isRead: true }).catch(crashReporter.reportError);
    }
  }, [backend, crashReporter, isVisible, notificationId]);
}
