import type { ServerContext } from "../core/context";
import { logError } from "../core/logError";
import { callPayments } from "./callPayments";

/** Returns the money of an order that is already marked refunded, and ends its reconciliation. */
export async function completeRefund(context: ServerContext, orderId: string): Promise<void> {
  await callPayments(context, (payments) => payments.refundCharge(orderId));
  await context.getCollection("orders").doc(orderId).update({ reconcileAt: null });
}

/** Logs a failure instead of throwing it, because `reconcileOrder` retries the refund. */
export async function attemptRefund(context: ServerContext, orderId: string): Promise<void> {
  await completeRefund(context, orderId).catch((error: unknown) => logError("Refund", error));
}
