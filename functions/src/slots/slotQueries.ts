import type { Query } from "firebase-admin/firestore";

import { type Slot, SLOT_DURATION_MS } from "../../../domain/models/slot";
import type { ActionContext } from "../core/context";
import { getCallerVenueId } from "../core/getCallerVenueId";

/** The most slots that one transaction creates or deletes. */
export const SLOT_PAGE_SIZE = 250;

export function buildVenueSlotsQuery(context: ActionContext): Query<Slot, Slot> {
  return context.getCollection("slots").where("venueId", "==", getCallerVenueId(context));
}

export function buildTableSlotsQuery(context: ActionContext, tableId: string): Query<Slot, Slot> {
  return buildVenueSlotsQuery(context).where("tableId", "==", tableId);
}

/** Selects the table's held and booked slots that have not ended. */
export function buildReservedSlotsQuery(context: ActionContext, tableId: string): Query<Slot, Slot> {
  return buildTableSlotsQuery(context, tableId)
    .where("state", "in", ["held", "booked"])
    .where("startAt", ">", context.clock.getCurrentTimeMs() - SLOT_DURATION_MS);
}
