import { ActionError } from "../../../domain/ActionError";
import type { ActionInput, ActionOutput } from "../../../domain/actions";
import { shouldReplacePlan } from "../../../domain/entitlements";
import { getEffectiveTier } from "../../../domain/limits";
import type { VerifiedReceipt } from "../adapters/ReceiptVerifier";
import { assertCallerActive } from "../core/activeUsers";
import type { ActionContext } from "../core/context";
import { createKeyedHash } from "../core/createKeyedHash";
import { logError } from "../core/logError";

async function verifyLiveReceipt({ receiptVerifier, clock }: ActionContext, receipt: string): Promise<VerifiedReceipt> {
  if (receiptVerifier === null) {
    throw new ActionError("billingUnavailable", "No ReceiptVerifier is configured");
  }

  const verifiedReceipt = await receiptVerifier.verifyReceipt(receipt).catch((error: unknown) => {
    logError("Receipt verification", error);
    throw new ActionError("receiptUnverified", "ReceiptVerifier.verifyReceipt rejected");
  });
  if (verifiedReceipt === null) {
    throw new ActionError("receiptInvalid", "The store did not issue the receipt");
  }
  if (verifiedReceipt.expiresAt <= clock.getCurrentTimeMs()) {
    throw new ActionError("receiptExpired", `The subscription has ended: expiresAt=${verifiedReceipt.expiresAt}`);
  }
  return verifiedReceipt;
}

/** Binds the receipt's subscription to the caller, and writes its plan unless the current plan is better. */
export async function redeemReceipt(
  context: ActionContext,
  { receipt }: ActionInput<"redeemReceipt">,
): Promise<ActionOutput<"redeemReceipt">> {
  const { userId } = context;
  const { subscriptionId, tier, period, expiresAt } = await verifyLiveReceipt(context, receipt);
  const nowMs = context.clock.getCurrentTimeMs();
  const claimRef = context.getCollection("receipts").doc(createKeyedHash(context, `subscription:${subscriptionId}`));
  const planRef = context.getCollection("plans").doc(userId);

  return context.firestore.runTransaction(async (transaction) => {
    await assertCallerActive(context, transaction);
    const claim = (await transaction.get(claimRef)).data();
    const plan = (await transaction.get(planRef)).data() ?? null;
    if (claim !== undefined && claim.userId !== userId) {
      throw new ActionError("receiptAlreadyUsed", `The subscription belongs to an account other than userId=${userId}`);
    }

    transaction.set(claimRef, { userId });
    if (!shouldReplacePlan(plan, { tier, period, expiresAt }, nowMs)) {
      return { tier: getEffectiveTier(plan, nowMs) };
    }
    transaction.set(planRef, { userId, tier, period, expiresAt });
    // A higher tier can bring the next match forward, so `deliverDueMatches` must recalculate its time.
    transaction.update(context.getCollection("matchStates").doc(userId), { deliveryDueAt: nowMs });
    return { tier };
  });
}
