import type { BillingPeriod, Entitlement, PaidTier } from "@/domain/models/plan";

/** A subscription that the store sells, priced for the member's storefront. */
export interface StorePlan {
  id: string;
  tier: PaidTier;
  period: BillingPeriod;
  priceMinor: number;
  /** ISO 4217. */
  currency: string;
}

/** The store's view of a subscription. The server trusts only what it reads from `receipt`. */
export interface StoreEntitlement extends Entitlement {
  receipt: string;
}

/** The app store's subscriptions. Every method rejects if the store fails. */
export interface Billing {
  getPlans: () => Promise<StorePlan[]>;
  /** Shows the store's payment sheet. Resolves with null if the member cancels it. */
  purchase: (planId: string) => Promise<StoreEntitlement | null>;
  /** Fetches the store account's subscription, which may ask the member to sign in. Resolves with null if it has none. */
  restore: () => Promise<StoreEntitlement | null>;
  /** Like `restore`, but never prompts. It reflects renewals. */
  currentEntitlement: () => Promise<StoreEntitlement | null>;
}
