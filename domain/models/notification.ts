import type { EpochMs } from "../time";

/** For each notification type, whether it is time-critical and therefore also sent by email. */
export const IS_EMAILED_BY_TYPE = {
  // `targetId` is a match id.
  matchDelivered: false,
  // `targetId` is a request id.
  requestReceived: true,
  requestAccepted: true,
  requestDeclined: false,
  requestCancelled: false,
  requestExpired: false,
  holdDeclined: true,
  holdExpired: true,
  venueCancelled: true,
  // `targetId` is a date id, and the recipient a member.
  tableHeld: false,
  dateConfirmed: true,
  dateCancelled: true,
  dateReminder: true,
  runningLate: false,
  otherMemberCheckedIn: false,
  dateCompleted: false,
  dateNoShow: false,
  orderServed: false,
  orderRefunded: false,
  // `targetId` is a conversation id.
  messageReceived: false,
  // `targetId` is a date id, and the recipient a venue's owner.
  bookingRequested: true,
  bookingCancelled: true,
  bookingExpired: true,
  guestRunningLate: false,
  orderReceived: false,
  // `targetId` is a submission id.
  reviewApproved: true,
  reviewRejected: true,
} as const;

export type NotificationType = keyof typeof IS_EMAILED_BY_TYPE;

/** `notifications/{notificationId}`. It holds no name or message text. */
export interface UserNotification {
  id: string;
  userId: string;
  type: NotificationType;
  targetId: string;
  isRead: boolean;
  createdAt: EpochMs;
  /** When the next attempt to send the email is due. Null if there is nothing to send. */
  emailDueAt: EpochMs | null;
}
