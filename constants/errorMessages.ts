import type { ErrorReason } from "@/domain/ActionError";
import { MAX_PHOTO_COUNT } from "@/domain/profileSchema";
import { MAX_SLOT_COUNT_PER_SCHEDULE, MAX_TABLE_COUNT } from "@/domain/slotSchedule";

/** What users read for each error reason. */
export const ERROR_MESSAGES: Record<ErrorReason, string> = {
  unauthenticated: "You’ve been signed out. Sign in again to carry on.",
  permissionDenied: "This isn’t available to you any more.",
  accountInactive: "Your account can’t do this right now.",
  invalidInput: "Something you entered doesn’t look right. Check it and try again.",
  notFound: "We couldn’t find that. It may have been removed.",
  rateLimited: "That’s a lot in a short time. Wait a little and try again.",
  quotaExceeded: "You’ve reached your plan’s limit.",
  modelUnavailable: "The companion is unavailable, try again",
  offline: "You’re offline. Reconnect and try again.",
  timeout: "That took too long. Try again.",
  internal: "Something went wrong on our side. Try again.",

  // Sign-in
  contactInvalid: "That doesn’t look like an email address or a phone number.",
  phoneSignInUnavailable: "We can’t send codes by text at the moment. Use your email instead.",
  signInCodeRecentlySent: "We’ve only just sent you a code. Give it half a minute to arrive.",
  signInCodeLimitReached: "You’ve asked for a lot of codes.",
  signInCodeSendFailed: "We couldn’t send your code. Check what you entered and try again.",
  signInCodeIncorrect: "That code isn’t right.",
  signInCodeExpired: "That code has expired. Ask for a new one.",
  signInAttemptsExhausted: "Too many wrong tries. Ask for a new code.",
  birthDateInvalid: "That date doesn’t look right. Check the day, month and year.",

  // Profile and photos
  photoUnreadable: "We couldn’t read that photo. Choose another one.",
  photoTooLarge: "That photo is too large. Choose a smaller one.",
  photoLimitReached: `You can have ${MAX_PHOTO_COUNT} photos. Remove or replace one first.`,
  cityNotFound: "We couldn’t find that city. Search again and choose it from the list.",

  // Matches
  matchAlreadyRequested: "You’ve already asked them for a date. You can withdraw the request from Dates.",

  // Date requests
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

  // Booking
  slotTaken: "That table was just taken. Pick another.",
  slotNotBookable: "That table can’t be booked any more. Pick another.",
  slotOverlapsDate: "That time no longer works for one of you. Pick another.",
  holdExpired: "This hold ran out after 2 hours, so the table was released.",
  bookingAlreadyConfirmed: "This booking is already confirmed. Cancel it if you can’t host it.",
  bookingReleased: "The venue has already released this table. Pick another, or cancel the request.",
  dateNotUpcoming: "This date has already started, ended or been cancelled.",
  otherMemberCheckedIn: "Your date has already checked in, so it’s too late to cancel.",
  runningLateUnavailable: "You can only say you’re running late for a confirmed date, before you check in.",

  // Tables and slots
  tableNameTaken: "You already have a table with that name.",
  tooManyTables: `You can offer up to ${MAX_TABLE_COUNT} tables. Remove one to add another.`,
  tableHasBookings: "This table has bookings. Cancel them, or wait until they’re over.",
  tooManySlots: `You can publish up to ${MAX_SLOT_COUNT_PER_SCHEDULE.toLocaleString()} slots at a time. Choose fewer dates or tables.`,
  slotHasBooking: "A pair has just taken this slot. You’ll find them in Bookings.",

  // Check-in
  checkInNotOpen: "Check-in opens 30 minutes before your table.",
  checkInClosed: "Check-in closed 30 minutes after the start.",
  checkInUnavailable: "This date has no confirmed table to check in to.",
  wrongTableCode: "That isn’t the current code. It changes every 10 minutes, so ask to see it again.",

  // Orders
  orderingClosed: "Ordering has closed for this table. The staff can still help you.",
  itemUnavailable: "Something in your order has just sold out. You haven’t been charged.",
  priceChanged: "A price has just changed. You haven’t been charged.",
  paymentsUnavailable: "Paying in the app isn’t available. Please order with the staff.",
  paymentFailed: "Your payment was declined, so nothing was ordered. Try another card.",
  paymentUnconfirmed: "We couldn’t confirm your payment. Try again: you won’t be charged twice.",
  otherOrderPending: "We’re still confirming your last payment. Try again in a moment.",
  orderAlreadyServed: "This order has already been served.",
  orderAlreadyRefunded: "This order has already been refunded.",

  // Companion
  dateNotLive: "This date is over or no longer on. You can still talk in the Companion tab.",
  draftInProgress: "Your openers are still being drafted. Give it a moment.",

  // Feedback
  feedbackNotOpen: "Feedback is for dates where you both checked in.",

  // Membership
  billingUnavailable: "Memberships aren’t on sale right now.",
  purchaseFailed: "The store couldn’t complete your purchase. Try again.",
  storeUnreachable: "We couldn’t reach the store. Try again.",
  receiptUnverified: "We couldn’t confirm your purchase yet. There’s no need to pay again: tap Restore in a moment.",
  receiptInvalid: "The store doesn’t recognise that purchase. If you were charged, contact us from Settings.",
  receiptExpired: "That membership has ended. Choose a plan to start again.",
  receiptAlreadyUsed: "That membership belongs to another Candlelit account. Sign in to that one to use it.",

  // Partners
  alreadyOnboarded: "This account is already set up. Sign in with another email or number to apply.",
  positionOutsideCity: "The pin is too far from the city you chose. Move the pin, or choose a nearer city.",
  venueRegionLocked:
    "That city has another time zone or currency, which would change your slots and prices. A venue there needs its own account.",
  venueRegionInUse: "That city has another time zone or currency. Remove your slots and menu items, then try again.",

  // Review
  revisionChanged: "This was edited while you were reading. Check the new version before you decide.",
  alreadyDecided: "This has already been decided or withdrawn.",
  conflictOfInterest: "This involves your own account, so another reviewer has to decide it.",
  targetIsReviewer: "This account belongs to a reviewer. Ask the operator to remove that role first.",
};
