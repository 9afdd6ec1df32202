import type { QuerySpec } from "../backend/Backend";

const PAGE_SIZE = 30;

/** One conversation with the companion, newest message first. A null `dateId` selects the general one. */
export function buildCompanionMessagesQuery(userId: string, dateId: string | null): QuerySpec<"companionMessages"> {
  return {
    collection: "companionMessages",
    filters: [
      ["userId", "==", userId],
      ["dateId", "==", dateId],
    ],
    orderBy: ["createdAt", "desc"],
    limit: PAGE_SIZE,
  };
}
