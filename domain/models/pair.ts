import type { EpochMs } from "../time";

export type MemberIds = [string, string];

/** The two members of a request, date or conversation. */
export interface Participants {
  memberIds: MemberIds;
  /** First names by user id. A deletion request removes the member's entry. */
  firstNames: Record<string, string>;
}

/** `pairs/{sorted user ids}`: the one authority on the relationship between two members. */
export interface Pair {
  memberIds: MemberIds;
  /** By recipient id, when the match with the other member stops being listed. */
  matchExpiresAt: Record<string, EpochMs>;
  /** The request that is pending, or accepted with a date that has not ended. */
  liveRequestId: string | null;
  /** By sender id, the number of requests sent since the pair's last acceptance. */
  sentRequestCounts: Record<string, number>;
  /** The answer to the last request that was answered. */
  lastAnswer: "accepted" | "declined" | null;
  /** True from a completed date until a block. Grants access to original photos. */
  hasMet: boolean;
  /** True once either member has given feedback with `met: false`. The conversation never opens again. */
  isMeetingDenied: boolean;
  blockedBy: string[];
  conversationId: string | null;
  /** By viewer id, when access to the other member's summary ends. Derived by `savePair` for the security rules. */
  summaryAccessExpiresAt: Record<string, EpochMs>;
}
