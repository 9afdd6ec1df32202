import type { OrderStatus } from "../../../domain/models/order";
import type { ChargeStatus } from "../adapters/Payments";
import { getActiveUser } from "../core/activeUsers";
import type { ServerContext } from "../core/context";
import { requireData } from "../core/documents";
import { createNotifications } from "../notifications/createNotifications";
import { attemptRefund } from "./completeRefund";
import { getChargeUpdate } from "./getChargeUpdate";
import { getOrderingTable } from "./getOrderingTable";

/**
 * Records the vendor's `chargeStatus` on an order and returns the order's status. A charge that succeeds after ordering
 * has closed, or after the order has failed, is refunded. A repeated call has no further effect.
 */
export async function applyChargeStatus(
  context: ServerContext,
  orderId: string,
  chargeStatus: ChargeStatus | null,
): Promise<OrderStatus> {
  const orderRef = context.getCollection("orders").doc(orderId);

  const { status, reconcileAt } = await context.firestore.runTransaction(async (transaction) => {
    const order = requireData(await transaction.get(orderRef));
    if (order.status !== "pending" && order.status !== "failed") {
      return order;
    }
    const table = await getOrderingTable(context, transaction, order);
    const member = await getActiveUser(context, transaction, order.userId);
    const nowMs = context.clock.getCurrentTimeMs();
    const update = getChargeUpdate(order, { chargeStatus, isOrderingOpen: table !== null, nowMs });

    transaction.update(orderRef, update);
    if (update.status === "paid" && table !== null) {
      createNotifications(context, transaction, [table.venue.ownerId], {
        type: "orderReceived",
        targetId: order.dateId,
      });
    }
    if (update.status === "refunded" && member !== null) {
      createNotifications(context, transaction, [member.id], { type: "orderRefunded", targetId: order.dateId });
    }
    return update;
  });

  if (status === "refunded" && reconcileAt !== null) {
    await attemptRefund(context, orderId);
  }
  return status;
}
