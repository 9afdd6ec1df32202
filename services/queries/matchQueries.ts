import type { QuerySpec } from "../backend/Backend";

// One day of the highest tier. Each listed match also costs the read of a summary.
const MATCH_PAGE_SIZE = 6;
const VISUAL_REF_PAGE_SIZE = 10;

export function buildUnansweredMatchesQuery(userId: string): QuerySpec<"matches"> {
  return {
    collection: "matches",
    filters: [
      ["deliveredTo", "==", userId],
      ["status", "==", "new"],
    ],
    orderBy: ["deliveredAt", "desc"],
    limit: MATCH_PAGE_SIZE,
  };
}

/** Oldest first, the order in which references count towards the limit. */
export function buildVisualRefsQuery(userId: string): QuerySpec<"visualRefs"> {
  return {
    collection: "visualRefs",
    filters: [["userId", "==", userId]],
    orderBy: ["createdAt", "asc"],
    limit: VISUAL_REF_PAGE_SIZE,
  };
}
