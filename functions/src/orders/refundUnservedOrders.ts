import type { ServerContext } from "../core/context";
import { readPages } from "../core/readPages";
import { closePaidOrder } from "./closePaidOrder";

/** Marks the paid orders of a venue that can no longer serve them as refunded. `reconcileOrder` returns the money. */
export async function refundUnservedOrders(context: ServerContext, venueId: string): Promise<void> {
  const reconcileAt = context.clock.getCurrentTimeMs();
  const query = context.getCollection("orders").where("venueId", "==", venueId).where("status", "==", "paid");

  for await (const page of readPages(query)) {
    for (const { id: orderId } of page) {
      await closePaidOrder(context, { orderId, venueId }, { status: "refunded", reconcileAt });
    }
  }
}
