import { FieldPath, type Query } from "firebase-admin/firestore";

import { calculateDistanceKm, type Coordinates, SEARCH_RADIUS_KM } from "../../../domain/geo";
import { getCellIdsInRange } from "../../../domain/geoCells";
import type { TimeWindow } from "../../../domain/models/dateRequest";
import type { MemberIds } from "../../../domain/models/pair";
import type { PlannedDate } from "../../../domain/models/plannedDate";
import { type Slot, SLOT_DURATION_MS } from "../../../domain/models/slot";
import type { Venue } from "../../../domain/models/venue";
import type { ServerContext } from "../core/context";

/** Selects the listed venues of the cells around `center`, by id. Filter the result with `isInSearchRadius`. */
export function buildNearbyVenuesQuery(context: ServerContext, center: Coordinates): Query<Venue, Venue> {
  return context
    .getCollection("venues")
    .where("isListed", "==", true)
    .where("cellId", "in", getCellIdsInRange(center))
    .orderBy(FieldPath.documentId());
}

export function isInSearchRadius(venue: Venue, center: Coordinates): boolean {
  return calculateDistanceKm(center, venue) <= SEARCH_RADIUS_KM;
}

/** Selects the open slots that start in `range`, earliest first. Firestore allows at most 30 `venueIds`. */
export function buildOpenSlotsQuery(context: ServerContext, venueIds: string[], range: TimeWindow): Query<Slot, Slot> {
  return context
    .getCollection("slots")
    .where("venueId", "in", venueIds)
    .where("state", "==", "open")
    .where("startAt", ">=", range.start)
    .where("startAt", "<", range.end)
    .orderBy("startAt");
}

/** Selects the dates of either member that have not ended and can overlap a slot that starts in `range`. */
export function buildConcurrentDatesQuery(
  context: ServerContext,
  memberIds: MemberIds,
  range: TimeWindow,
): Query<PlannedDate, PlannedDate> {
  return context
    .getCollection("dates")
    .where("memberIds", "array-contains-any", memberIds)
    .where("status", "in", ["held", "confirmed", "checkedIn"])
    .where("startAt", ">", range.start - SLOT_DURATION_MS)
    .where("startAt", "<", range.end + SLOT_DURATION_MS);
}
