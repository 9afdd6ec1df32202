import type { ActionOutput } from "../../../domain/actions";
import type { ActionContext } from "../core/context";

/** The app asks before it offers a plan, so that nobody pays for a receipt that the server cannot verify. */
export function getBillingStatus(context: ActionContext): Promise<ActionOutput<"getBillingStatus">> {
  return Promise.resolve({ isAvailable: context.receiptVerifier !== null });
}
