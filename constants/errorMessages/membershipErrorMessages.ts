import type { MembershipErrorReason } from "@/domain/actions/membershipActions";

export const membershipErrorMessages: Record<MembershipErrorReason, string> = {
  billingUnavailable: "Memberships aren’t on sale right now.",
  purchaseFailed: "The store couldn’t complete your purchase. Try again.",
  storeUnreachable: "We couldn’t reach the store. Try again.",
  receiptUnverified: "We couldn’t confirm your purchase yet. There’s no need to pay again: tap Restore in a moment.",
  receiptInvalid: "The store doesn’t recognise that purchase. If you were charged, contact us from Settings.",
  receiptExpired: "That membership has ended. Choose a plan to start again.",
  receiptAlreadyUsed: "That membership belongs to another Candlelit account. Sign in to that one to use it.",
};
