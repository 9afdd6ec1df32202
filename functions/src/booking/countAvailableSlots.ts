import { ActionError } from "../../../domain/ActionError";
import type { ActionInput, ActionOutput } from "../../../domain/actions";
import type { Coordinates } from "../../../domain/geo";
import type { TimeWindow } from "../../../domain/models/dateRequest";
import { getBookableRange, hasValidDuration, isWindowBookable } from "../../../domain/requestRules";
import type { ActionContext } from "../core/context";
import { requireData } from "../core/documents";
import { readMemberRequest } from "../requests/requestDocuments";
import { buildOpenSlotsQuery } from "./availabilityQueries";
import { listNearbyVenues } from "./listNearbyVenues";

/** The most values that a Firestore `in` filter accepts. */
const VENUE_BATCH_SIZE = 30;
const MAX_VENUE_COUNT = 2 * VENUE_BATCH_SIZE;

async function getSearchCenter(context: ActionContext, requestId: string | null): Promise<Coordinates> {
  if (requestId === null) {
    return requireData(await context.getCollection("profiles").doc(context.userId).get());
  }
  return (await readMemberRequest(context, requestId)).searchCenter;
}

/** Uses aggregation queries, which cost one read for each 1,000 slots. */
async function countWindowSlots(context: ActionContext, venueIds: string[], window: TimeWindow): Promise<number> {
  const nowMs = context.clock.getCurrentTimeMs();
  if (!isWindowBookable(window, nowMs)) {
    return 0;
  }

  const range = getBookableRange(window, nowMs);
  let slotCount = 0;
  for (let index = 0; index < venueIds.length; index += VENUE_BATCH_SIZE) {
    const slotsQuery = buildOpenSlotsQuery(context, venueIds.slice(index, index + VENUE_BATCH_SIZE), range);
    slotCount += (await slotsQuery.count().get()).data().count;
  }
  return slotCount;
}

export async function countAvailableSlots(
  context: ActionContext,
  { requestId, windows }: ActionInput<"countAvailableSlots">,
): Promise<ActionOutput<"countAvailableSlots">> {
  if (!windows.every(hasValidDuration)) {
    throw new ActionError("windowDurationInvalid", `Invalid windows=${JSON.stringify(windows)}`);
  }
  const venues = await listNearbyVenues(context, await getSearchCenter(context, requestId));
  const venueIds = venues.slice(0, MAX_VENUE_COUNT).map(({ id }) => id);

  const counts = await Promise.all(windows.map((window) => countWindowSlots(context, venueIds, window)));
  return { counts, isLowerBound: venues.length > MAX_VENUE_COUNT };
}
