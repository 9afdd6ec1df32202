import type { Transaction } from "firebase-admin/firestore";

import { ActionError } from "../../../domain/ActionError";
import { getEffectiveTier, getTierLimits, type TierLimits, WEEKLY_LIMITS_DOCUMENT_ID } from "../../../domain/limits";
import type { Usage } from "../../../domain/models/usage";
import type { Quota } from "../../../domain/quota";
import type { ServerContext } from "../core/context";
import { requireData } from "../core/documents";
import { readDocument } from "../core/readDocument";

/** Reads outside any transaction, so that the shared config document is never locked. */
export async function getLimits(context: ServerContext, userId: string): Promise<TierLimits> {
  const [plan, config] = await Promise.all([
    readDocument(context.firestore, context.getCollection("plans").doc(userId)),
    readDocument(context.firestore, context.getCollection("config").doc(WEEKLY_LIMITS_DOCUMENT_ID)),
  ]);
  const tier = getEffectiveTier(plan.data() ?? null, context.clock.getCurrentTimeMs());
  return getTierLimits(tier, config.data() ?? null);
}

/** Reads the counters in `transaction`, which serializes the parallel calls that spend a member's quota. */
export async function getUsage(context: ServerContext, transaction: Transaction, userId: string): Promise<Usage> {
  return requireData(await readDocument(transaction, context.getCollection("usage").doc(userId)));
}

export function assertQuotaAvailable(quota: Quota): void {
  if (quota.remainingCount === 0) {
    const message = `Quota exceeded: name=${quota.name}, usedCount=${quota.usedCount}, limit=${String(quota.limit)}`;
    throw new ActionError("quotaExceeded", message, { quota });
  }
}
