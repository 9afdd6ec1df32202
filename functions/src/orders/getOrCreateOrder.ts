import type { Transaction } from "firebase-admin/firestore";

import { ActionError } from "../../../domain/ActionError";
import type { ActionInput } from "../../../domain/actions";
import type { Order, OrderItem } from "../../../domain/models/order";
import type { Venue } from "../../../domain/models/venue";
import { calculateTotalMinor, hasSameLines, priceOrderLines } from "../../../domain/orders";
import { assertCallerActive } from "../core/activeUsers";
import type { ActionContext } from "../core/context";
import { listData } from "../core/documents";
import { MIN_RECONCILE_DELAY_MS } from "./getChargeUpdate";
import { getOrderingTable } from "./getOrderingTable";

type OrderInput = ActionInput<"payOrder">;

function assertSameOrder(order: Order, userId: string, input: OrderInput): void {
  if (order.userId !== userId || order.dateId !== input.dateId) {
    throw new ActionError("permissionDenied", `orderId=${order.id} belongs to another member or date`);
  }
  if (!hasSameLines(order.items, input.items) || order.totalMinor !== input.expectedTotalMinor) {
    throw new ActionError("otherOrderPending", `orderId=${order.id} exists with other items or another total`);
  }
}

/** A pending order may have been charged, so a second order could charge the same cart twice. */
async function assertNoPendingOrder(context: ActionContext, transaction: Transaction, dateId: string): Promise<void> {
  const pendingOrders = await transaction.get(
    context
      .getCollection("orders")
      .where("userId", "==", context.userId)
      .where("dateId", "==", dateId)
      .where("status", "==", "pending")
      .limit(1),
  );
  if (!pendingOrders.empty) {
    throw new ActionError("otherOrderPending", `The caller has a pending order for dateId=${dateId}`);
  }
}

async function priceOrder(
  context: ActionContext,
  transaction: Transaction,
  venue: Venue,
  { items: lines, expectedTotalMinor }: OrderInput,
): Promise<{ items: OrderItem[]; totalMinor: number }> {
  const menuItemIds = lines.map(({ menuItemId }) => menuItemId);
  const menuQuery = context.getCollection("menuItems").where("venueId", "==", venue.id).where("id", "in", menuItemIds);
  const items = priceOrderLines(lines, listData(await transaction.get(menuQuery)), venue.currency);
  const totalMinor = calculateTotalMinor(items);

  if (items.length < lines.length) {
    throw new ActionError("itemUnavailable", `Only ${items.length} of ${lines.length} lines can be ordered`);
  }
  if (totalMinor !== expectedTotalMinor) {
    throw new ActionError("priceChanged", `totalMinor=${totalMinor}, expectedTotalMinor=${expectedTotalMinor}`);
  }
  return { items, totalMinor };
}

/** Returns the order with `input.orderId`, and first stores it as pending, priced from the menu, if it is new. */
export function getOrCreateOrder(context: ActionContext, input: OrderInput): Promise<Order> {
  const { orderId, dateId } = input;
  const { userId } = context;
  const orderRef = context.getCollection("orders").doc(orderId);
  const nowMs = context.clock.getCurrentTimeMs();
  const reconcileAt = nowMs + MIN_RECONCILE_DELAY_MS;

  return context.firestore.runTransaction(async (transaction) => {
    await assertCallerActive(context, transaction);
    const existingOrder = (await transaction.get(orderRef)).data();
    if (existingOrder !== undefined) {
      assertSameOrder(existingOrder, userId, input);
      if (existingOrder.status !== "pending") {
        return existingOrder;
      }
    }

    const table = await getOrderingTable(context, transaction, { dateId, userId });
    if (table === null) {
      throw new ActionError("orderingClosed", `The caller cannot order for dateId=${dateId}`);
    }
    if (existingOrder !== undefined) {
      transaction.update(orderRef, { reconcileAt });
      return existingOrder;
    }

    await assertNoPendingOrder(context, transaction, dateId);
    const order: Order = {
      ...(await priceOrder(context, transaction, table.venue, input)),
      id: orderId,
      dateId,
      userId,
      venueId: table.venue.id,
      tableName: table.tableName,
      currency: table.venue.currency,
      status: "pending",
      createdAt: nowMs,
      reconcileAt,
    };
    transaction.set(orderRef, order);
    return order;
  });
}
