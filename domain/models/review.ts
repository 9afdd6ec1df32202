import type { EpochMs } from "../time";
import type { ArticleContent, CoachDetails } from "./coach";
import type { Role } from "./user";
import type { ReviewStatus, VenueDetails } from "./venue";

export interface SubmissionOf<Kind extends string, Content> {
  id: string;
  kind: Kind;
  ownerId: string;
  /** Random, and replaced with each change of `content`. A decision names the revision that the reviewer saw. */
  revisionId: string;
  content: Content;
  /** The content that is live. Null until the first approval. */
  approvedContent: Content | null;
  /** A pending submission becomes `withdrawn` when its owner requests deletion. */
  reviewStatus: ReviewStatus | "withdrawn";
  rejectReason: string | null;
  /** When the submission last entered its queue. An edit while it is pending keeps this time. */
  submittedAt: EpochMs;
}

export type VenueSubmission = SubmissionOf<"venue", VenueDetails>;
export type CoachSubmission = SubmissionOf<"coach", CoachDetails>;
export type ArticleSubmission = SubmissionOf<"article", ArticleContent>;

/** `submissions/{venue, coach or article id}`: the owner's latest revision of a listing or an article. */
export type Submission = VenueSubmission | CoachSubmission | ArticleSubmission;

export type SubmissionKind = Submission["kind"];

/** Returns the names of the fields whose values differ between two revisions. */
export function listChangedFields<Content extends object>(previous: Content, next: Content): (keyof Content)[] {
  const fieldNames = Object.keys(next) as (keyof Content)[];
  return fieldNames.filter((name) => JSON.stringify(previous[name]) !== JSON.stringify(next[name]));
}

/** `reviewLog/{entryId}` */
export interface ReviewLogEntry {
  id: string;
  reviewerId: string;
  action: "approve" | "reject" | "dismissReport" | "suspend" | "liftSuspension";
  /** The user whose submission or account the decision concerns. */
  subjectUserId: string | null;
  /** The submission, report or user that was decided on. */
  targetId: string;
  /** The revision that was decided on, if the target is a submission. */
  revisionId: string | null;
  reason: string | null;
  createdAt: EpochMs;
}

/** `suspensions/{userId}`: the reviewers' record of a current suspension. */
export interface Suspension {
  userId: string;
  role: Role;
  /** The member's first name, or the name of the venue or coach. Null if the account has none. */
  displayName: string | null;
  /** Null if the suspension was inherited from an erased account with the same contact. */
  reason: string | null;
  suspendedAt: EpochMs;
}

/** The defaults describe a new account that inherits the suspension of an erased one. */
export function buildSuspension(fields: Pick<Suspension, "userId" | "suspendedAt"> & Partial<Suspension>): Suspension {
  return { role: "member", displayName: null, reason: null, ...fields };
}
