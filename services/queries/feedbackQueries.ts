import type { QuerySpec } from "../backend/Backend";

/** A member's own feedback on one date. The result is empty until they have given it. */
export function buildFeedbackQuery(userId: string, dateId: string): QuerySpec<"feedback"> {
  return {
    collection: "feedback",
    filters: [
      ["userId", "==", userId],
      ["dateId", "==", dateId],
    ],
    limit: 1,
  };
}
