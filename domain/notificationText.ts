import type { NotificationType } from "./models/notification";

/** The text of each notification in the list, in a push and in an email. It names nobody, since others can see a lock screen. */
export const NOTIFICATION_TEXT: Record<NotificationType, { title: string; body: string }> = {
  matchDelivered: { title: "A new introduction", body: "There’s someone your companion would like you to meet." },
  requestReceived: {
    title: "Someone would like to meet you",
    body: "See the times they suggested before the request runs out.",
  },
  requestAccepted: { title: "They said yes", body: "Your date request was accepted. Now pick a table." },
  requestDeclined: { title: "Not this time", body: "Your date request wasn’t accepted." },
  requestCancelled: { title: "A plan was called off", body: "A date request is no longer going ahead." },
  requestExpired: { title: "A request ran out of time", body: "It ended before a table was booked." },
  holdDeclined: { title: "Pick another table", body: "The venue couldn’t take your booking." },
  holdExpired: { title: "Pick another table", body: "The venue didn’t confirm in time." },
  venueCancelled: { title: "Pick another table", body: "The venue had to cancel your booking." },
  tableHeld: { title: "A table is on hold", body: "The venue has two hours to confirm it." },
  dateConfirmed: { title: "Your table is confirmed", body: "It’s a date. See the time and place." },
  dateCancelled: { title: "Your date was cancelled", body: "The table has been released." },
  dateReminder: {
    title: "Your date is in a few hours",
    body: "Check the time and place, and check in when you arrive.",
  },
  runningLate: { title: "Your date is running late", body: "They’re on their way." },
  otherMemberCheckedIn: { title: "Your date has arrived", body: "They’ve checked in at the venue." },
  dateCompleted: { title: "How did it go?", body: "Tell your companion about your date. It stays private." },
  dateNoShow: { title: "Your date didn’t go ahead", body: "Check-in closed before you had both arrived." },
  orderServed: { title: "Your order is served", body: "Enjoy." },
  orderRefunded: { title: "Your order was refunded", body: "The money is on its way back to you." },
  messageReceived: { title: "A new message", body: "Someone you’ve met has written to you." },
  bookingRequested: { title: "A booking is waiting", body: "Confirm it within two hours to keep it." },
  bookingCancelled: { title: "A booking was cancelled", body: "The table is open again." },
  bookingExpired: { title: "A booking ran out of time", body: "It wasn’t confirmed, so the table is open again." },
  guestRunningLate: { title: "A guest is running late", body: "See which table in Bookings." },
  orderReceived: { title: "A new table order", body: "It’s paid for and waiting to be served." },
  reviewApproved: { title: "Approved", body: "What you sent for review has been approved." },
  reviewRejected: { title: "Changes needed", body: "See what our reviewers asked for, then send it again." },
};
