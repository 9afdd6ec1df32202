import { ActionError } from "../../../domain/ActionError";
import type { ActionInput } from "../../../domain/actions";
import type { ActionContext } from "../core/context";
import { requireData } from "../core/documents";
import { getCallerVenueId } from "../core/getCallerVenueId";
import { buildReservedSlotsQuery, buildTableSlotsQuery, SLOT_PAGE_SIZE } from "./slotQueries";

/**
 * Deletes the table's open slots a page at a time, and the table together with the last page, so that an interrupted
 * call leaves no open slot without its table. Rejects while the table has a booking that has not ended.
 */
export async function removeTable(context: ActionContext, { tableId }: ActionInput<"removeTable">): Promise<void> {
  const venueRef = context.getCollection("venues").doc(getCallerVenueId(context));
  const openSlotsQuery = buildTableSlotsQuery(context, tableId).where("state", "==", "open").limit(SLOT_PAGE_SIZE);

  let isRemoved = false;
  while (!isRemoved) {
    isRemoved = await context.firestore.runTransaction(async (transaction) => {
      const { tables } = requireData(await transaction.get(venueRef));
      const reservedSlots = await transaction.get(buildReservedSlotsQuery(context, tableId).limit(1));
      if (!reservedSlots.empty) {
        throw new ActionError("tableHasBookings", `tableId=${tableId} has a held or booked slot`);
      }
      const openSlots = await transaction.get(openSlotsQuery);

      openSlots.forEach(({ ref }) => transaction.delete(ref));
      const isLastPage = openSlots.size < SLOT_PAGE_SIZE;
      if (isLastPage) {
        transaction.update(venueRef, { tables: tables.filter(({ id }) => id !== tableId) });
      }
      return isLastPage;
    });
  }
}
