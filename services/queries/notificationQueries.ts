import type { QuerySpec } from "../backend/Backend";

const PAGE_SIZE = 20;

/** Every launch reads one more unread notification than this, so it is part of the read budget of Today. */
export const MAX_DISPLAYED_UNREAD_COUNT = 3;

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
  return { ...query, filters: [...query.filters, ["isRead", "==", false]], limit: MAX_DISPLAYED_UNREAD_COUNT + 1 };
}
