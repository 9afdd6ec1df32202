import type { BookingErrorReason } from "./actions/bookingActions";
import type { CheckInErrorReason } from "./actions/checkInActions";
import type { CompanionErrorReason } from "./actions/companionActions";
import type { FeedbackErrorReason } from "./actions/feedbackActions";
import type { MatchErrorReason } from "./actions/matchActions";
import type { MembershipErrorReason } from "./actions/membershipActions";
import type { OrderErrorReason } from "./actions/orderActions";
import type { PartnerErrorReason } from "./actions/partnerActions";
import type { ProfileErrorReason } from "./actions/profileActions";
import type { RequestErrorReason } from "./actions/requestActions";
import type { ReviewErrorReason } from "./actions/reviewActions";
import type { SignInErrorReason } from "./actions/signInActions";
import type { SlotErrorReason } from "./actions/slotActions";
import type { Quota } from "./quota";
import type { EpochMs } from "./time";

type CommonErrorReason =
  | "unauthenticated"
  | "permissionDenied"
  | "accountInactive"
  | "invalidInput"
  | "notFound"
  | "rateLimited"
  | "quotaExceeded"
  | "modelUnavailable"
  | "offline"
  | "timeout"
  | "internal";

export type ErrorReason =
  | CommonErrorReason
  | BookingErrorReason
  | CheckInErrorReason
  | CompanionErrorReason
  | FeedbackErrorReason
  | MatchErrorReason
  | MembershipErrorReason
  | OrderErrorReason
  | PartnerErrorReason
  | ProfileErrorReason
  | RequestErrorReason
  | ReviewErrorReason
  | SignInErrorReason
  | SlotErrorReason;

export interface ErrorDetails {
  /** The exhausted quota of a `quotaExceeded` error. */
  quota?: Quota;
  /** When a rate-limited call is next accepted. */
  retryAt?: EpochMs;
  remainingAttemptCount?: number;
}

/** A refusal or failure that the app can explain. `message` is for developers and never reaches a user. */
export class ActionError extends Error {
  readonly reason: ErrorReason;
  readonly details: ErrorDetails;

  constructor(reason: ErrorReason, message: string, details: ErrorDetails = {}) {
    super(message);
    this.name = "ActionError";
    this.reason = reason;
    this.details = details;
  }
}
