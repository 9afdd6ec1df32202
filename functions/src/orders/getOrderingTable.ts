import type { Transaction } from "firebase-admin/firestore";

import type { Venue } from "../../../domain/models/venue";
import { isOrderingOpen } from "../../../domain/orders";
import type { ServerContext } from "../core/context";

interface OrderingTable {
  venue: Venue;
  tableName: string;
}

/** Returns null unless `userId` is a member of the date, ordering is open and the venue is still listed. */
export async function getOrderingTable(
  context: ServerContext,
  transaction: Transaction,
  { dateId, userId }: { dateId: string; userId: string },
): Promise<OrderingTable | null> {
  const plannedDate = (await transaction.get(context.getCollection("dates").doc(dateId))).data();
  if (!plannedDate?.memberIds.includes(userId) || !isOrderingOpen(plannedDate, context.clock.getCurrentTimeMs())) {
    return null;
  }
  const venue = (await transaction.get(context.getCollection("venues").doc(plannedDate.venueId))).data();
  return venue?.isListed ? { venue, tableName: plannedDate.tableName } : null;
}
