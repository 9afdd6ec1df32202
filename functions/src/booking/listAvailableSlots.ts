import type { ActionInput, ActionOutput } from "../../../domain/actions";
import type { AvailableSlot, VenueAvailability } from "../../../domain/actions/bookingActions";
import { overlapsAnyDate } from "../../../domain/dateRules";
import type { Coordinates } from "../../../domain/geo";
import type { TimeWindow } from "../../../domain/models/dateRequest";
import type { VenueType } from "../../../domain/options";
import { getBookableRange } from "../../../domain/requestRules";
import type { ActionContext } from "../core/context";
import { listData } from "../core/documents";
import { readMemberRequest, requireAcceptedWindow } from "../requests/requestDocuments";
import {
  buildConcurrentDatesQuery,
  buildNearbyVenuesQuery,
  buildOpenSlotsQuery,
  isInSearchRadius,
} from "./availabilityQueries";

const TARGET_PAGE_SIZE = 20;
const VENUE_BATCH_SIZE = 5;
/** Every quarter of an hour in the longest window. */
const MAX_START_TIME_COUNT = 24;
const MAX_BATCH_READ_COUNT = VENUE_BATCH_SIZE * (MAX_START_TIME_COUNT + 1);
/** With the reads of the router and the request, a call stays under 300. */
const MAX_PAGE_READ_COUNT = 285;

interface Search {
  center: Coordinates;
  range: TimeWindow;
  venueType: VenueType | null;
}

interface VenueBatch {
  /** Includes the venues that have no open slot. */
  venues: VenueAvailability[];
  nextCursor: string | null;
  readCount: number;
}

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

async function loadVenueBatch(context: ActionContext, search: Search, cursor: string | null): Promise<VenueBatch> {
  let venuesQuery = buildNearbyVenuesQuery(context, search.center).limit(VENUE_BATCH_SIZE);
  if (search.venueType !== null) {
    venuesQuery = venuesQuery.where("type", "==", search.venueType);
  }
  if (cursor !== null) {
    venuesQuery = venuesQuery.startAfter(cursor);
  }
  const scannedVenues = listData(await venuesQuery.get());

  const venues = await Promise.all(
    scannedVenues
      .filter((venue) => isInSearchRadius(venue, search.center))
      .map(async (venue) => ({ venue, slots: await listDistinctSlots(context, venue.id, search.range) })),
  );
  // The empty result that ends a venue's start times costs one read too.
  const slotReadCount = venues.reduce((total, { slots }) => total + slots.length + 1, 0);
  return {
    venues,
    nextCursor: scannedVenues[VENUE_BATCH_SIZE - 1]?.id ?? null,
    readCount: scannedVenues.length + slotReadCount,
  };
}

/** Scans venues in batches until the page is full, its read budget is spent or no venue is left. */
export async function listAvailableSlots(
  context: ActionContext,
  { requestId, venueType, cursor }: ActionInput<"listAvailableSlots">,
): Promise<ActionOutput<"listAvailableSlots">> {
  const nowMs = context.clock.getCurrentTimeMs();
  const request = await readMemberRequest(context, requestId);
  const range = getBookableRange(requireAcceptedWindow(request, nowMs), nowMs);
  const concurrentDates = listData(await buildConcurrentDatesQuery(context, request.memberIds, range).get());

  const venues: VenueAvailability[] = [];
  let nextCursor = cursor;
  let remainingReadCount = MAX_PAGE_READ_COUNT;
  do {
    const batch = await loadVenueBatch(context, { center: request.searchCenter, range, venueType }, nextCursor);
    for (const { venue, slots } of batch.venues) {
      const bookableSlots = slots.filter(({ startAt }) => !overlapsAnyDate(startAt, concurrentDates, nowMs));
      if (bookableSlots.length > 0) {
        venues.push({ venue, slots: bookableSlots });
      }
    }
    nextCursor = batch.nextCursor;
    remainingReadCount -= batch.readCount;
  } while (nextCursor !== null && venues.length < TARGET_PAGE_SIZE && remainingReadCount >= MAX_BATCH_READ_COUNT);

  return { venues, nextCursor };
}
