import type { QuerySpec } from "../backend/Backend";

const PAGE_SIZE = 20;

// One more than a badge displays.
const UNREAD_LIMIT = 10;

export function buildNotificationsQuery(userId: string): QuerySpec<"notifications"> {
  return {
    collection: "notifications",
    filters: [["userId", "==", userId]],
    orderBy: ["createdAt", "desc"],
    limit: PAGE_SIZE,
  };
}

export function buildUnreadNotificationsQuery(userId: string): QuerySpec<"notifications"> {
  const query = buildNotificationsQuery(userId);
  return { ...query, filters: [...query.filters, ["isRead", "==", false]], limit: UNREAD_LIMIT };
}
