import { FieldValue, type Transaction } from "firebase-admin/firestore";

import type { Venue } from "../../../domain/models/venue";
import type { DatabaseContext } from "../core/context";

/** Call it in every transaction that changes a venue's `isListed`, position or type. It only writes. */
export function updateVenueIndex(
  context: DatabaseContext,
  transaction: Transaction,
  { id, cellId, isListed, lat, lng, type }: Venue,
  previousCellId = cellId,
): void {
  const venueCells = context.getCollection("venueCells");
  if (previousCellId !== cellId) {
    transaction.set(venueCells.doc(previousCellId), { entries: { [id]: FieldValue.delete() } }, { merge: true });
  }
  const entry = isListed ? { lat, lng, type } : FieldValue.delete();
  transaction.set(venueCells.doc(cellId), { entries: { [id]: entry } }, { merge: true });
}
