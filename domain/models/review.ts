import type { EpochMs } from "../time";
import type { ReviewStatus } from "./venue";

/** `submissions/{venue, coach or article id}`: the owner's latest revision of a listing or an article. */
export interface Submission {
  id: string;
  kind: "venue" | "coach" | "article";
  ownerId: string;
  reviewStatus: ReviewStatus | "draft";
}

/** `reviewLog/{entryId}` */
export interface ReviewLogEntry {
  id: string;
  reviewerId: string;
  /** The user whose submission or account the decision concerns. */
  subjectUserId: string | null;
  /** The submission, report or user that was decided on. */
  targetId: string;
  reason: string | null;
  createdAt: EpochMs;
}

/** `suspensions/{userId}`: the reviewers' record of a current suspension. */
export interface Suspension {
  userId: string;
  suspendedAt: EpochMs;
}
