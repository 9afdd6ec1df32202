import type { Transaction } from "firebase-admin/firestore";

import { ActionError } from "../../../domain/ActionError";
import type { ActionInput, ActionOutput } from "../../../domain/actions";
import type { DateRequest } from "../../../domain/models/dateRequest";
import type { Pair } from "../../../domain/models/pair";
import { canSendRequest, isPairBlocked } from "../../../domain/pairs";
import { calculateQuota, isInRollingWeek } from "../../../domain/quota";
import { hasSameWindows, validateWindows } from "../../../domain/requestRules";
import { assertCallerActive, getActiveUser } from "../core/activeUsers";
import type { ActionContext } from "../core/context";
import { requireData } from "../core/documents";
import { readDocument } from "../core/readDocument";
import { getPair } from "../pairs/pairs";
import { assertQuotaAvailable, getLimits, getUsage } from "../quotas/quotas";
import { createRequest } from "./createRequest";
import { processRequestDeadlines } from "./processRequestDeadlines";
import { getRequest } from "./requestDocuments";

type Input = ActionInput<"sendDateRequest">;

/** A pair has one live request, so the only call that may find one is a repeat of the call that created it. */
function assertRepeatedCall(request: DateRequest, userId: string, { windows, venueType }: Input): void {
  const hasSameContent = request.venueType === venueType && hasSameWindows(request.windows, windows);
  if (request.status !== "pending" || request.fromUser !== userId || !hasSameContent) {
    throw new ActionError("requestAlreadyLive", `The pair has a live request: requestId=${request.id}`);
  }
}

/** Throws `notFound` if `matchId` is not the caller's introduction to `otherUserId`. */
async function isMatchListed(
  context: ActionContext,
  transaction: Transaction,
  pair: Pair,
  { matchId, otherUserId }: Input,
): Promise<boolean> {
  if (matchId === null) {
    return false;
  }
  const match = requireData(await transaction.get(context.getCollection("matches").doc(matchId)));
  if (match.deliveredTo !== context.userId || match.userB !== otherUserId) {
    throw new ActionError("notFound", `matchId=${matchId} does not introduce otherUserId=${otherUserId} to the caller`);
  }
  return match.status !== "passed" && context.clock.getCurrentTimeMs() < (pair.matchExpiresAt[context.userId] ?? 0);
}

async function assertRequestAllowed(
  context: ActionContext,
  transaction: Transaction,
  pair: Pair,
  input: Input,
): Promise<void> {
  const { otherUserId, windows } = input;
  const windowErrorReason = validateWindows(windows, context.clock.getCurrentTimeMs());
  if (windowErrorReason !== null) {
    throw new ActionError(windowErrorReason, `Invalid windows=${JSON.stringify(windows)}`);
  }
  // A block, a suspension and a deletion share one error, so that the sender cannot tell them apart.
  if ((await getActiveUser(context, transaction, otherUserId)) === null || isPairBlocked(pair)) {
    throw new ActionError("recipientUnavailable", `otherUserId=${otherUserId} cannot receive a request`);
  }
  const hasListedMatch = await isMatchListed(context, transaction, pair, input);
  if (!canSendRequest(pair, context.userId, { hasListedMatch })) {
    throw new ActionError("requestNotAllowed", `The history with otherUserId=${otherUserId} allows no request`);
  }
}

/** Counts one of the caller's weekly requests, which is never refunded. */
export async function sendDateRequest(context: ActionContext, input: Input): Promise<ActionOutput<"sendDateRequest">> {
  const { userId } = context;
  const { otherUserId } = input;
  const nowMs = context.clock.getCurrentTimeMs();
  const profiles = context.getCollection("profiles");
  const [limits] = await Promise.all([
    getLimits(context, userId),
    processRequestDeadlines(context, [userId, otherUserId]),
  ]);

  return context.firestore.runTransaction(async (transaction) => {
    const [pair, usage, senderSnapshot, recipientSnapshot] = await Promise.all([
      getPair(context, transaction, [userId, otherUserId]),
      getUsage(context, transaction, userId),
      readDocument(transaction, profiles.doc(userId)),
      readDocument(transaction, profiles.doc(otherUserId)),
      assertCallerActive(context, transaction),
    ]);
    if (pair.liveRequestId !== null) {
      assertRepeatedCall(await getRequest(context, transaction, pair.liveRequestId), userId, input);
      return { requestId: pair.liveRequestId };
    }
    await assertRequestAllowed(context, transaction, pair, input);
    assertQuotaAvailable(calculateQuota("requests", usage, limits, nowMs));
    const sender = requireData(senderSnapshot);
    const recipient = requireData(recipientSnapshot);

    const requestSentTimes = [...usage.requestSentTimes.filter((sentAt) => isInRollingWeek(sentAt, nowMs)), nowMs];
    transaction.update(context.getCollection("usage").doc(userId), { requestSentTimes });
    return { requestId: createRequest(context, transaction, { ...input, pair, sender, recipient }) };
  });
}
