import type { MemberIds, Pair } from "./models/pair";
import type { EpochMs } from "./time";

const NO_EXPIRY: EpochMs = Number.MAX_SAFE_INTEGER;

export function getPairId(memberIds: MemberIds): string {
  return [...memberIds].sort().join("_");
}

export function buildEmptyPair(memberIds: MemberIds): Pair {
  return {
    memberIds,
    matchExpiresAt: {},
    liveRequestId: null,
    hasMet: false,
    blockedBy: [],
    conversationId: null,
    summaryAccessExpiresAt: {},
  };
}

/** Access to a summary needs a listed introduction, a live request or a completed date, and no block. */
export function calculateSummaryAccess(pair: Pair): Record<string, EpochMs> {
  if (pair.blockedBy.length > 0) {
    return {};
  }
  if (pair.hasMet || pair.liveRequestId !== null) {
    return { [pair.memberIds[0]]: NO_EXPIRY, [pair.memberIds[1]]: NO_EXPIRY };
  }
  return pair.matchExpiresAt;
}
