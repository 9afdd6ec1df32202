import type { MemberIds, Pair } from "./models/pair";
import type { EpochMs } from "./time";

const NO_EXPIRY: EpochMs = Number.MAX_SAFE_INTEGER;

/** The first request, and one more after it has expired or been withdrawn. */
const MAX_UNANSWERED_REQUEST_COUNT = 2;

export function getPairId(memberIds: MemberIds): string {
  return [...memberIds].sort().join("_");
}

export function buildEmptyPair(memberIds: MemberIds): Pair {
  return {
    memberIds,
    matchExpiresAt: {},
    liveRequestId: null,
    sentRequestCounts: {},
    lastAnswer: null,
    hasMet: false,
    isMeetingDenied: false,
    blockedBy: [],
    conversationId: null,
    summaryAccessExpiresAt: {},
  };
}

export function isPairBlocked(pair: Pair): boolean {
  return pair.blockedBy.length > 0;
}

/** Access to a summary needs a listed match, a live request or a completed date, and no block. */
export function calculateSummaryAccess(pair: Pair): Record<string, EpochMs> {
  if (isPairBlocked(pair)) {
    return {};
  }
  if (pair.hasMet || pair.liveRequestId !== null) {
    return { [pair.memberIds[0]]: NO_EXPIRY, [pair.memberIds[1]]: NO_EXPIRY };
  }
  return pair.matchExpiresAt;
}

/**
 * Whether the pair's history lets `senderId` send a request, once no request is live.
 * A block by the other member is ignored, so that the result can be shown to the sender.
 */
export function canSendRequest(pair: Pair, senderId: string, { hasListedMatch }: { hasListedMatch: boolean }): boolean {
  const sentCount = pair.sentRequestCounts[senderId] ?? 0;
  if (
    pair.lastAnswer === "declined" ||
    sentCount >= MAX_UNANSWERED_REQUEST_COUNT ||
    pair.blockedBy.includes(senderId)
  ) {
    return false;
  }
  return hasListedMatch || sentCount > 0 || pair.lastAnswer === "accepted";
}

/** Whether the pair's conversation is open while both accounts are active. */
export function isConversationAllowed(pair: Pair): boolean {
  return pair.hasMet && !pair.isMeetingDenied;
}

/** Ends the pair's matches and photo access. `removeBlock` restores neither. */
export function addBlock(pair: Pair, blockerId: string): Pair {
  return { ...pair, blockedBy: [...pair.blockedBy, blockerId], matchExpiresAt: {}, hasMet: false };
}

export function removeBlock(pair: Pair, blockerId: string): Pair {
  return { ...pair, blockedBy: pair.blockedBy.filter((userId) => userId !== blockerId) };
}
