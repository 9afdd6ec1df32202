import type { EpochMs } from "../time";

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

/** `matchStates/{userId}`: the server's delivery state for a member. */
export interface MatchState {
  userId: string;
  /** Members who are never introduced to this one. Each has a pair document with this member. */
  excludedUserIds: string[];
}

/** `candidateShards/{shardId}` */
export interface CandidateShard {
  entries: Record<string, string>;
}

/** `visualRefs/{visualRefId}` */
export interface VisualRef {
  id: string;
  userId: string;
  /** `users/{userId}/visualRefs/{visualRefId}.jpg` */
  storagePath: string;
  createdAt: EpochMs;
}
