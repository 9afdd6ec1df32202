import { ERASURE_DELAY_MS } from "../../../domain/deletion";
import type { ActionContext } from "../core/context";
import { applyStatusEffects } from "./applyStatusEffects";

/** Blocks the account in one write, then applies the immediate effects. `eraseDeletedAccounts` does the rest. */
export async function requestDeletion(context: ActionContext): Promise<void> {
  const nowMs = context.clock.getCurrentTimeMs();

  await context
    .getCollection("users")
    .doc(context.userId)
    .update({
      status: "deleting",
      deletionRequestedAt: nowMs,
      statusEffectsDueAt: nowMs,
      eraseAt: nowMs + ERASURE_DELAY_MS,
    });
  await applyStatusEffects(context, context.userId);
}
