import type { RequestErrorReason } from "@/domain/actions/requestActions";

export const requestErrorMessages: Record<RequestErrorReason, string> = {
  windowCountInvalid: "Offer two or three times.",
  windowDuplicated: "You’ve offered the same time twice. Change one of them.",
  windowDurationInvalid: "Each time needs to be between 1 and 6 hours long.",
  windowTooSoon: "Each time needs to start at least 6 hours from now.",
  windowTooFar: "Each time needs to start within the next 14 days.",
  windowNotBookable: "It’s too late to book a table for that time. Choose another.",
  recipientUnavailable: "They can’t be asked out right now. This didn’t use one of your requests.",
  requestNotAllowed: "You can’t send them a request any more.",
  requestAlreadyLive: "You two already have a request or a date. You’ll find it in Dates.",
  requestAlreadyAccepted: "This request has already been accepted.",
  requestNotAcceptable: "This request can’t be accepted right now. Try again later.",
  requestExpired: "This request has expired.",
  requestEnded: "This request is no longer open.",
  requestHasTable: "A table has just been picked for this date. You’ll find it in Dates.",
};
