import type { Transaction } from "firebase-admin/firestore";

import { HOLD_TIMEOUT_MS } from "../../../domain/dateRules";
import type { DateRequest } from "../../../domain/models/dateRequest";
import type { Slot } from "../../../domain/models/slot";
import type { Venue, VenueTable } from "../../../domain/models/venue";
import { getOtherUserId } from "../../../domain/participants";
import type { ActionContext } from "../core/context";
import { createNotifications } from "../notifications/createNotifications";

export interface OpenSlot {
  slot: Slot;
  venue: Venue;
  table: VenueTable;
}

/** Writes a new held date for `request`, tells the other member and the venue, and returns the date id. */
export function createHold(
  context: ActionContext,
  transaction: Transaction,
  request: DateRequest,
  { slot, venue, table }: OpenSlot,
): string {
  const dateRef = context.getCollection("dates").doc();
  const dateId = dateRef.id;
  const createdAt = context.clock.getCurrentTimeMs();
  const holdExpiresAt = createdAt + HOLD_TIMEOUT_MS;
  const otherUserId = getOtherUserId(request, context.userId);
  const { name, address, countryCode, type, timeZone } = venue;

  transaction.create(dateRef, {
    id: dateId,
    requestId: request.id,
    memberIds: request.memberIds,
    firstNames: request.firstNames,
    venueId: venue.id,
    venue: { name, address, countryCode, type, timeZone },
    slotId: slot.id,
    tableName: table.name,
    startAt: slot.startAt,
    status: "held",
    holdExpiresAt,
    checkinA: null,
    checkinB: null,
    runningLateMinutes: {},
    cancellation: null,
    createdAt,
    reminderAt: null,
    deadlineAt: holdExpiresAt,
  });
  transaction.update(context.getCollection("slots").doc(slot.id), { state: "held", dateId });
  transaction.update(context.getCollection("dateRequests").doc(request.id), {
    dateId,
    releaseReason: null,
    deadlineAt: null,
  });
  createNotifications(context, transaction, [otherUserId], { type: "tableHeld", targetId: dateId });
  createNotifications(context, transaction, [venue.ownerId], { type: "bookingRequested", targetId: dateId });
  return dateId;
}
