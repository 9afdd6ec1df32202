import type { SubmissionKind } from "@/domain/models/review";
import type { ReviewStatus } from "@/domain/models/venue";

import type { QuerySpec } from "../backend/Backend";

const PAGE_SIZE = 25;

/** Pending submissions come oldest first, and decided ones newest first. */
export function buildSubmissionsQuery(kind: SubmissionKind, reviewStatus: ReviewStatus): QuerySpec<"submissions"> {
  return {
    collection: "submissions",
    filters: [
      ["kind", "==", kind],
      ["reviewStatus", "==", reviewStatus],
    ],
    orderBy: ["submittedAt", reviewStatus === "pending" ? "asc" : "desc"],
    limit: PAGE_SIZE,
  };
}

export function buildOwnArticlesQuery(coachId: string): QuerySpec<"submissions"> {
  return {
    collection: "submissions",
    filters: [
      ["ownerId", "==", coachId],
      ["kind", "==", "article"],
    ],
    orderBy: ["submittedAt", "desc"],
    limit: PAGE_SIZE,
  };
}

export function buildOpenReportsQuery(): QuerySpec<"reports"> {
  return {
    collection: "reports",
    filters: [["status", "==", "open"]],
    orderBy: ["createdAt", "asc"],
    limit: PAGE_SIZE,
  };
}

export function buildUserReportsQuery(targetUserId: string): QuerySpec<"reports"> {
  return {
    collection: "reports",
    filters: [["targetUserId", "==", targetUserId]],
    orderBy: ["createdAt", "desc"],
    limit: PAGE_SIZE,
  };
}

export function buildSuspensionsQuery(): QuerySpec<"suspensions"> {
  return { collection: "suspensions", filters: [], orderBy: ["suspendedAt", "desc"], limit: PAGE_SIZE };
}

export function buildUserSuspensionQuery(userId: string): QuerySpec<"suspensions"> {
  return { collection: "suspensions", filters: [["userId", "==", userId]], limit: 1 };
}
