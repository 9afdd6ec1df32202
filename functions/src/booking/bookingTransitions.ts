import { FieldValue, type Transaction } from "firebase-admin/firestore";

import { isLateCancellation } from "../../../domain/dateRules";
import type { NotificationType } from "../../../domain/models/notification";
import type { Cancellation, PlannedDate, ReleaseReason } from "../../../domain/models/plannedDate";
import type { LateCancellation } from "../../../domain/models/profile";
import { getOtherUserId } from "../../../domain/participants";
import { getBookingDeadline } from "../../../domain/requestRules";
import type { ActionContext, ServerContext } from "../core/context";
import { createNotifications } from "../notifications/createNotifications";
import { endRequest } from "../requests/requestTransitions";
import type { Booking } from "./dateDocuments";

const NOTIFICATION_TYPE_BY_RELEASE_REASON: Record<ReleaseReason, NotificationType> = {
  venueDeclined: "holdDeclined",
  venueCancelled: "venueCancelled",
  holdExpired: "holdExpired",
};

function cancelDateAndFreeSlot(
  context: ServerContext,
  transaction: Transaction,
  plannedDate: PlannedDate,
  cause: Omit<Cancellation, "cancelledAt">,
): void {
  transaction.update(context.getCollection("dates").doc(plannedDate.id), {
    status: "cancelled",
    cancellation: { ...cause, cancelledAt: context.clock.getCurrentTimeMs() },
    reminderAt: null,
    deadlineAt: null,
  });
  transaction.update(context.getCollection("slots").doc(plannedDate.slotId), { state: "open", dateId: null });
}

/** Takes the table away and keeps the request accepted, so that both members return to the picker with no penalty. */
export function writeRelease(
  context: ServerContext,
  transaction: Transaction,
  booking: Booking,
  reason: ReleaseReason,
): void {
  const { plannedDate, request, venueOwnerId } = booking;
  const type = NOTIFICATION_TYPE_BY_RELEASE_REASON[reason];

  cancelDateAndFreeSlot(context, transaction, plannedDate, { reason, cancelledBy: null });
  transaction.update(context.getCollection("dateRequests").doc(request.id), {
    dateId: null,
    releaseReason: reason,
    deadlineAt: request.acceptedWindow && getBookingDeadline(request.acceptedWindow),
  });
  createNotifications(context, transaction, request.memberIds, { type, targetId: request.id });
  if (reason === "holdExpired") {
    createNotifications(context, transaction, [venueOwnerId], { type: "bookingExpired", targetId: plannedDate.id });
  }
}

/** Ends the date and its request, and tells the other member and the venue. */
export function writeDateCancellation(
  context: ServerContext,
  transaction: Transaction,
  booking: Booking,
  cancelledBy: string,
): void {
  const { plannedDate, venueOwnerId } = booking;
  const otherUserId = getOtherUserId(plannedDate, cancelledBy);

  cancelDateAndFreeSlot(context, transaction, plannedDate, { reason: "memberCancelled", cancelledBy });
  endRequest(context, transaction, booking, { status: "cancelled" });
  createNotifications(context, transaction, [otherUserId], { type: "dateCancelled", targetId: plannedDate.id });
  createNotifications(context, transaction, [venueOwnerId], { type: "bookingCancelled", targetId: plannedDate.id });
}

/** Adds the cancellation of `plannedDate` to the caller's profile if it is late. */
export function recordCancellationIfLate(
  context: ActionContext,
  transaction: Transaction,
  plannedDate: PlannedDate,
  { isBlock }: Pick<LateCancellation, "isBlock">,
): void {
  const cancelledAt = context.clock.getCurrentTimeMs();
  if (isLateCancellation(plannedDate, cancelledAt)) {
    const lateCancellations = FieldValue.arrayUnion({ cancelledAt, isBlock } satisfies LateCancellation);
    transaction.update(context.getCollection("profiles").doc(context.userId), { lateCancellations });
  }
}
