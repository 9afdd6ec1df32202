import type { ActionOutput } from "../../../domain/actions";
import type { DateRange } from "../../../domain/slotSchedule";
import type { ActionContext } from "../core/context";
import { buildOpenSlotsQuery, getClosurePeriod, listAffectedBookings } from "./closureQueries";

/** Returns what `closeDateRange` would remove and cancel, and writes nothing. */
export async function previewClosure(
  context: ActionContext,
  range: DateRange,
): Promise<ActionOutput<"previewClosure">> {
  const period = await getClosurePeriod(context, range);
  const [countSnapshot, bookings] = await Promise.all([
    buildOpenSlotsQuery(context, period).count().get(),
    listAffectedBookings(context, period),
  ]);
  return { openSlotCount: countSnapshot.data().count, bookings };
}
