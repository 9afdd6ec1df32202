import { object, string } from "yup";

import type { Tier } from "../models/plan";
import { HOUR_MS } from "../time";
import { type ActionDefinitions, emptyInputSchema } from "./actionDefinition";

const MAX_RECEIPT_LENGTH = 100_000;

export const membershipActions = {
  getBillingStatus: { audience: "member", schema: emptyInputSchema },
  redeemReceipt: {
    audience: "member",
    schema: object({ receipt: string().required().max(MAX_RECEIPT_LENGTH) }),
    rateLimit: { maxCount: 30, windowMs: HOUR_MS },
  },
} satisfies ActionDefinitions;

export interface MembershipOutputs {
  getBillingStatus: { isAvailable: boolean };
  /** The caller's tier after the call. It is above the receipt's while a higher plan is live. */
  redeemReceipt: { tier: Tier };
}

/** The app raises `purchaseFailed` and `storeUnreachable` itself, when `Billing` rejects. */
export type MembershipErrorReason =
  | "billingUnavailable"
  | "purchaseFailed"
  | "storeUnreachable"
  | "receiptUnverified"
  | "receiptInvalid"
  | "receiptExpired"
  | "receiptAlreadyUsed";
