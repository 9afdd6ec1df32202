import type { ActionInput, ActionOutput } from "../../../domain/actions";
import type { AvailableSlot, VenueAvailability } from "../../../domain/actions/bookingActions";
import { overlapsAnyDate } from "../../../domain/dateRules";
import type { TimeWindow } from "../../../domain/models/dateRequest";
import { getBookableRange } from "../../../domain/requestRules";
import type { ActionContext } from "../core/context";
import { listData } from "../core/documents";
import { readMemberRequest, requireAcceptedWindow } from "../requests/requestDocuments";
import { buildConcurrentDatesQuery, buildOpenSlotsQuery } from "./availabilityQueries";
import { listNearbyVenues, type NearbyVenue } from "./listNearbyVenues";

const TARGET_PAGE_SIZE = 20;
const VENUE_BATCH_SIZE = 5;
/** Every quarter of an hour in the longest window. */
const MAX_START_TIME_COUNT = 24;
const MAX_BATCH_READ_COUNT = VENUE_BATCH_SIZE * (MAX_START_TIME_COUNT + 1);
/** With the reads of the router, the request and the venue index, a call stays under 300. */
const MAX_PAGE_READ_COUNT = 280;

/** Skips from one start time to the next, so that the reads do not grow with the venue's table count. */
async function listDistinctSlots(context: ActionContext, venueId: string, range: TimeWindow): Promise<AvailableSlot[]> {
  const slots: AvailableSlot[] = [];
  let slotQuery = buildOpenSlotsQuery(context, [venueId], range).limit(1);

  while (slots.length < MAX_START_TIME_COUNT) {
    const [slot] = listData(await slotQuery.get());
    if (slot === undefined) {
      break;
    }
    slots.push({ slotId: slot.id, startAt: slot.startAt });
    slotQuery = slotQuery.startAfter(slot.startAt);
  }
  return slots;
}

/** Omits the venues that have no open slot, without reading their documents. */
async function loadVenueBatch(
  context: ActionContext,
  batch: NearbyVenue[],
  range: TimeWindow,
): Promise<{ venues: VenueAvailability[]; readCount: number }> {
  const results = await Promise.all(
    batch.map(async ({ id }) => {
      const slots = await listDistinctSlots(context, id, range);
      const venue = slots.length === 0 ? undefined : (await context.getCollection("venues").doc(id).get()).data();
      // The empty result that ends a venue's start times costs one read too.
      return { venue, slots, readCount: slots.length === 0 ? 1 : slots.length + 2 };
    }),
  );

  return {
    venues: results.flatMap(({ venue, slots }) => (venue?.isListed ? [{ venue, slots }] : [])),
    readCount: results.reduce((total, { readCount }) => total + readCount, 0),
  };
}

/** Scans venues nearest first, in batches, until the page is full, its read budget is spent or no venue is left. */
export async function listAvailableSlots(
  context: ActionContext,
  { requestId, venueType, cursor }: ActionInput<"listAvailableSlots">,
): Promise<ActionOutput<"listAvailableSlots">> {
  const nowMs = context.clock.getCurrentTimeMs();
  const request = await readMemberRequest(context, requestId);
  const range = getBookableRange(requireAcceptedWindow(request, nowMs), nowMs);
  const [nearbyVenues, concurrentDates] = await Promise.all([
    listNearbyVenues(context, request.searchCenter),
    buildConcurrentDatesQuery(context, request.memberIds, range).get().then(listData),
  ]);
  const remainingVenues = nearbyVenues.filter(
    ({ type, sortKey }) => (venueType === null || type === venueType) && (cursor === null || sortKey >= cursor),
  );

  const venues: VenueAvailability[] = [];
  let remainingReadCount = MAX_PAGE_READ_COUNT;
  while (remainingVenues.length > 0 && venues.length < TARGET_PAGE_SIZE && remainingReadCount >= MAX_BATCH_READ_COUNT) {
    const batch = await loadVenueBatch(context, remainingVenues.splice(0, VENUE_BATCH_SIZE), range);
    for (const { venue, slots } of batch.venues) {
      const bookableSlots = slots.filter(({ startAt }) => !overlapsAnyDate(startAt, concurrentDates, nowMs));
      if (bookableSlots.length > 0) {
        venues.push({ venue, slots: bookableSlots });
      }
    }
    remainingReadCount -= batch.readCount;
  }
  return { venues, nextCursor: remainingVenues[0]?.sortKey ?? null };
}
