import type { Query } from "firebase-admin/firestore";

import { MAX_CLOSURE_BOOKING_COUNT } from "../../../domain/actions/slotActions";
import type { TimeWindow } from "../../../domain/models/dateRequest";
import type { PlannedDate } from "../../../domain/models/plannedDate";
import type { Slot } from "../../../domain/models/slot";
import { type DateRange, getRangeBounds } from "../../../domain/slotSchedule";
import type { ActionContext } from "../core/context";
import { listData, requireData } from "../core/documents";
import { getCallerVenueId } from "../core/getCallerVenueId";
import { buildVenueSlotsQuery } from "./slotQueries";

/** Returns the part of `range` that is still ahead. Slots and dates that have started are not closed. */
export async function getClosurePeriod(context: ActionContext, range: DateRange): Promise<TimeWindow> {
  const venue = requireData(await context.getCollection("venues").doc(getCallerVenueId(context)).get());
  const { start, end } = getRangeBounds(range, venue.timeZone);
  return { start: Math.max(start, context.clock.getCurrentTimeMs()), end };
}

export function buildOpenSlotsQuery(context: ActionContext, { start, end }: TimeWindow): Query<Slot, Slot> {
  return buildVenueSlotsQuery(context)
    .where("state", "==", "open")
    .where("startAt", ">=", start)
    .where("startAt", "<", end);
}

/** Returns the earliest held and confirmed dates of the period. A date at which a guest has checked in is kept. */
export async function listAffectedBookings(context: ActionContext, { start, end }: TimeWindow): Promise<PlannedDate[]> {
  const snapshot = await context
    .getCollection("dates")
    .where("venueId", "==", getCallerVenueId(context))
    .where("status", "in", ["held", "confirmed"])
    .where("checkinA", "==", null)
    .where("checkinB", "==", null)
    .where("startAt", ">=", start)
    .where("startAt", "<", end)
    .orderBy("startAt")
    .limit(MAX_CLOSURE_BOOKING_COUNT)
    .get();
  return listData(snapshot);
}
