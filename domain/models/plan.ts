import type { EpochMs } from "../time";

export type Tier = "free" | "plus" | "pro";
export type BillingPeriod = "month" | "year";

/** `plans/{userId}`. A member with no plan document is on the free tier. */
export interface Plan {
  userId: string;
  tier: Tier;
  period: BillingPeriod | null;
  expiresAt: EpochMs | null;
}

/** `receipts/{keyed hash of the store's subscription id}`: binds a subscription to one account. */
export interface ReceiptClaim {
  userId: string;
}

export type PaidTier = Exclude<Tier, "free">;

/** What a store subscription grants. */
export interface Entitlement {
  tier: PaidTier;
  period: BillingPeriod;
  expiresAt: EpochMs;
}
