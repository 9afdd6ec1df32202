import { useCallback } from "react";

import { useAdapters } from "@/contexts/AdaptersContext";

export function useMarkNotificationRead(): (notificationId: string) => void {
  const { backend, crashReporter } = useAdapters();

  return useCallback(
    (notificationId) => {
      backend.saveDocument("notifications", notificationId, { isRead: true }).catch(crashReporter.reportError);
    },
    [backend, crashReporter],
  );
}
