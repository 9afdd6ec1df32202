import { useSession } from "@/contexts/SessionContext";
import type { UserNotification } from "@/domain/models/notification";
import { getQueryData } from "@/hooks/getQueryData";
import { useQuery } from "@/hooks/useQuery";
import { buildUnreadNotificationsQuery } from "@/services/queries/notificationQueries";

/** Returns the newest unread notifications, or null until they have loaded. */
export function useUnreadNotifications(): UserNotification[] | null {
  return getQueryData(useQuery(buildUnreadNotificationsQuery(useSession().userId)));
}
