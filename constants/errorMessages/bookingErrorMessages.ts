import type { BookingErrorReason } from "@/domain/actions/bookingActions";

export const bookingErrorMessages: Record<BookingErrorReason, string> = {
  slotTaken: "That table was just taken. Pick another.",
  slotNotBookable: "That table can’t be booked any more. Pick another.",
  slotOverlapsDate: "That time no longer works for one of you. Pick another.",
  holdExpired: "This hold ran out after 2 hours, so the table was released.",
  bookingAlreadyConfirmed: "This booking is already confirmed. Cancel it if you can’t host it.",
  bookingReleased: "The venue has already released this table. Pick another, or cancel the request.",
  dateNotUpcoming: "This date has already started, ended or been cancelled.",
  otherMemberCheckedIn: "Your date has already checked in, so it’s too late to cancel.",
  runningLateUnavailable: "You can only say you’re running late for a confirmed date, before you check in.",
};
