import type { Query } from "firebase-admin/firestore";

import type { ActionInput, ActionOutput } from "../../../domain/actions";
import type { Slot } from "../../../domain/models/slot";
import { releaseBooking } from "../booking/releaseBooking";
import type { ActionContext } from "../core/context";
import { buildOpenSlotsQuery, getClosurePeriod, listAffectedBookings } from "./closureQueries";
import { SLOT_PAGE_SIZE } from "./slotQueries";

/** Each page is a transaction, so a slot that is held at the same moment no longer matches and is kept. */
async function deleteSlots(context: ActionContext, slotsQuery: Query<Slot, Slot>): Promise<void> {
  let deletedCount = SLOT_PAGE_SIZE;
  while (deletedCount === SLOT_PAGE_SIZE) {
    deletedCount = await context.firestore.runTransaction(async (transaction) => {
      const page = await transaction.get(slotsQuery.limit(SLOT_PAGE_SIZE));
      page.forEach(({ ref }) => transaction.delete(ref));
      return page.size;
    });
  }
}

/**
 * Cancels the bookings in `dateIds`, then deletes every open slot of the range. A booking that arrived after the
 * preview stays, and the result reports it. Every step leaves consistent data, so an interrupted call can be repeated.
 */
export async function closeDateRange(
  context: ActionContext,
  { dateIds, ...range }: ActionInput<"closeDateRange">,
): Promise<ActionOutput<"closeDateRange">> {
  const period = await getClosurePeriod(context, range);
  const acknowledgedBookings = (await listAffectedBookings(context, period)).filter(({ id }) => dateIds.includes(id));

  await Promise.all(acknowledgedBookings.map(({ id }) => releaseBooking(context, id, "venueCancelled")));
  await deleteSlots(context, buildOpenSlotsQuery(context, period));

  const remainingBookings = await listAffectedBookings(context, period);
  return { hasRemainingBookings: remainingBookings.length > 0 };
}
