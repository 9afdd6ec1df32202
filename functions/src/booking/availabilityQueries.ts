import type { Query } from "firebase-admin/firestore";

import type { TimeWindow } from "../../../domain/models/dateRequest";
import type { MemberIds } from "../../../domain/models/pair";
import type { PlannedDate } from "../../../domain/models/plannedDate";
import { type Slot, SLOT_DURATION_MS } from "../../../domain/models/slot";
import type { ServerContext } from "../core/context";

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
