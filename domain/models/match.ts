import { DAY_MS, type EpochMs } from "../time";

/** How long an unanswered match stays listed, counted from `deliveredAt`. */
export const MATCH_LIFETIME_MS = 7 * DAY_MS;

/** `matches/{matchId}`. `userA` is the recipient and `userB` the candidate. */
export interface Match {
  id: string;
  userA: string;
  userB: string;
  deliveredTo: string;
  reason: string;
  deliveredAt: EpochMs;
  status: "new" | "passed" | "requested";
}

/** `matchStates/{userId}`: the server's delivery state for a member. An optional field is absent until its first write. */
export interface MatchState {
  userId: string;
  /** The member's first visit of their last active day, or their last profile change. */
  lastSeenAt: EpochMs;
  /** When `deliverDueMatches` next processes the member. Null while they are not in the candidate index. */
  deliveryDueAt: EpochMs | null;
  /** After a search that found nobody, when the candidate index may be loaded again. */
  searchRetryAt: EpochMs | null;
  /** Members who are never candidates for this one. Each has a pair document with this member. */
  excludedUserIds?: string[];
  /** The element-wise sum of the descriptors of all the member's visual references. */
  visualDescriptorSum?: number[];
}

/** `candidateShards/{cellId}_{shardIndex}` */
export interface CandidateShard {
  cellId: string;
  /** The output of `encodeCandidate`, by user id. */
  entries: Record<string, string>;
}

/** `visualRefs/{visualRefId}` */
export interface VisualRef {
  id: string;
  userId: string;
  /** `users/{userId}/visualRefs/{visualRefId}.jpg` */
  storagePath: string;
  /** The output of `createPhotoDescriptor`. */
  descriptor: number[];
  createdAt: EpochMs;
}
