import type { ServerContext } from "../core/context";
import { applyChargeStatus } from "./applyChargeStatus";
import { callPayments } from "./callPayments";
import { completeRefund } from "./completeRefund";

/** Completes a charge or a refund whose outcome was not recorded. If the vendor fails, the order stays due. */
export async function reconcileOrder(context: ServerContext, orderId: string): Promise<void> {
  const order = (await context.getCollection("orders").doc(orderId).get()).data();
  if (order?.reconcileAt == null || order.reconcileAt > context.clock.getCurrentTimeMs()) {
    return;
  }

  if (order.status === "refunded") {
    await completeRefund(context, orderId);
  } else {
    const chargeStatus = await callPayments(context, (payments) => payments.getChargeStatus(orderId));
    await applyChargeStatus(context, orderId, chargeStatus);
  }
}
