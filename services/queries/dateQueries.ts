import type { QuerySpec } from "../backend/Backend";

// Today listens to the first page of live requests and of upcoming dates, so these two bound its reads.
const LIVE_REQUEST_PAGE_SIZE = 15;
const UPCOMING_DATE_PAGE_SIZE = 7;
const HISTORY_PAGE_SIZE = 20;

export function buildLiveRequestsQuery(userId: string): QuerySpec<"dateRequests"> {
  return {
    collection: "dateRequests",
    filters: [
      ["memberIds", "array-contains", userId],
      ["isLive", "==", true],
    ],
    orderBy: ["createdAt", "desc"],
    limit: LIVE_REQUEST_PAGE_SIZE,
  };
}

/** Requests that ended with no table. The others are listed through their dates. */
export function buildEndedRequestsQuery(userId: string): QuerySpec<"dateRequests"> {
  return {
    collection: "dateRequests",
    filters: [
      ["memberIds", "array-contains", userId],
      ["isLive", "==", false],
      ["dateId", "==", null],
    ],
    orderBy: ["createdAt", "desc"],
    limit: HISTORY_PAGE_SIZE,
  };
}

export function buildUpcomingDatesQuery(userId: string): QuerySpec<"dates"> {
  return {
    collection: "dates",
    filters: [
      ["memberIds", "array-contains", userId],
      ["status", "in", ["held", "confirmed", "checkedIn"]],
    ],
    orderBy: ["startAt", "asc"],
    limit: UPCOMING_DATE_PAGE_SIZE,
  };
}

export function buildPastDatesQuery(userId: string): QuerySpec<"dates"> {
  return {
    collection: "dates",
    filters: [
      ["memberIds", "array-contains", userId],
      ["status", "in", ["completed", "noShow", "cancelled"]],
    ],
    orderBy: ["startAt", "desc"],
    limit: HISTORY_PAGE_SIZE,
  };
}

export function buildLastCompletedDateQuery(userId: string): QuerySpec<"dates"> {
  return {
    collection: "dates",
    filters: [
      ["memberIds", "array-contains", userId],
      ["status", "==", "completed"],
    ],
    orderBy: ["startAt", "desc"],
    limit: 1,
  };
}

/** A conversation stores only the pair's first date, so the result is empty for their later dates. */
export function buildDateConversationQuery(userId: string, dateId: string): QuerySpec<"conversations"> {
  return {
    collection: "conversations",
    filters: [
      ["memberIds", "array-contains", userId],
      ["dateId", "==", dateId],
    ],
    limit: 1,
  };
}
