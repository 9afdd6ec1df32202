import type { Transaction } from "firebase-admin/firestore";

import { incrementDailyCounter } from "../../../domain/dailyCounter";
import type { Profile } from "../../../domain/models/profile";
import { isPairBlocked } from "../../../domain/pairs";
import { getNextMatchAt } from "../../../domain/quota";
import { getActiveUser } from "../core/activeUsers";
import type { ServerContext } from "../core/context";
import { requireData } from "../core/documents";
import { createNotifications } from "../notifications/createNotifications";
import { getPair } from "../pairs/pairs";
import { getUsage } from "../quotas/quotas";
import { buildCandidate } from "./candidates";
import { createEligibilityCheck } from "./createEligibilityCheck";
import { type DeliveryResult, getDeliveryRefusal, PAUSED_RESULT, type Recipient } from "./recipients";
import { saveMatch } from "./saveMatch";

interface MatchProposal {
  candidateId: string;
  reason: string;
  shouldNotify: boolean;
}

/** Returns null unless the member is active and unpaused. */
async function getMatchableProfile(
  context: ServerContext,
  transaction: Transaction,
  userId: string,
): Promise<Profile | null> {
  const [user, profileSnapshot] = await Promise.all([
    getActiveUser(context, transaction, userId),
    transaction.get(context.getCollection("profiles").doc(userId)),
  ]);
  const profile = profileSnapshot.data();
  return user === null || profile === undefined || profile.paused ? null : profile;
}

/**
 * Rechecks both members against their real documents, then writes the match and spends the quota.
 * Returns null if the candidate is not eligible, which happens when their index entry is out of date.
 */
export function commitMatch(
  context: ServerContext,
  { profile: { userId }, limits }: Recipient,
  { candidateId, reason, shouldNotify }: MatchProposal,
): Promise<DeliveryResult | null> {
  const stateRef = context.getCollection("matchStates").doc(userId);

  return context.firestore.runTransaction(async (transaction) => {
    const nowMs = context.clock.getCurrentTimeMs();
    const [profile, candidateProfile, state, usage, pair] = await Promise.all([
      getMatchableProfile(context, transaction, userId),
      getMatchableProfile(context, transaction, candidateId),
      transaction.get(stateRef).then(requireData),
      getUsage(context, transaction, userId),
      getPair(context, transaction, [userId, candidateId]),
    ]);

    if (profile === null) {
      return PAUSED_RESULT;
    }
    const refusal = getDeliveryRefusal({ profile, state, usage, limits }, nowMs);
    if (refusal !== null) {
      return refusal;
    }
    const isEligible = createEligibilityCheck(profile, state.excludedUserIds ?? [], nowMs);
    const isPairExcluded = isPairBlocked(pair) || pair.liveRequestId !== null;
    if (candidateProfile === null || isPairExcluded || !isEligible(buildCandidate(candidateProfile, nowMs))) {
      return null;
    }

    const counters = { matches: incrementDailyCounter(usage.matches, nowMs, profile.timeZone), lastMatchAt: nowMs };
    const nextAttemptAt = getNextMatchAt({ ...usage, ...counters }, limits, nowMs) ?? nowMs;
    const matchId = saveMatch(context, transaction, { pair, recipientId: userId, reason });
    transaction.update(context.getCollection("usage").doc(userId), counters);
    transaction.update(stateRef, { deliveryDueAt: nextAttemptAt, searchRetryAt: null });
    if (shouldNotify) {
      createNotifications(context, transaction, [userId], { type: "matchDelivered", targetId: matchId });
    }
    return { status: "delivered", nextAttemptAt };
  });
}
