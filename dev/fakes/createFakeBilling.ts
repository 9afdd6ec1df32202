import { DAY_MS } from "@/domain/time";
import type { Billing, StoreEntitlement, StorePlan } from "@/services/adapters/Billing";

import { createFakeReceipt } from "./createFakeReceiptVerifier";

const STORE_PLANS: StorePlan[] = [
  { id: "plus-month", tier: "plus", period: "month", priceMinor: 999, currency: "GBP" },
  { id: "plus-year", tier: "plus", period: "year", priceMinor: 7999, currency: "GBP" },
  { id: "pro-month", tier: "pro", period: "month", priceMinor: 1999, currency: "GBP" },
  { id: "pro-year", tier: "pro", period: "year", priceMinor: 15999, currency: "GBP" },
];

const PERIOD_DURATIONS_MS = { month: 30 * DAY_MS, year: 365 * DAY_MS };

/** A store that approves every purchase, charges nothing and keeps the subscription in memory. */
export function createFakeBilling(): Billing {
  let entitlement: StoreEntitlement | null = null;

  return {
    getPlans: () => Promise.resolve(STORE_PLANS),
    purchase(planId) {
      const storePlan = STORE_PLANS.find(({ id }) => id === planId);
      if (storePlan === undefined) {
        return Promise.reject(new Error(`No store plan with planId=${planId}`));
      }

      const { tier, period } = storePlan;
      const expiresAt = Date.now() + PERIOD_DURATIONS_MS[period];
      const receipt = createFakeReceipt({ subscriptionId: `${planId}-${Date.now()}`, tier, period, expiresAt });
      entitlement = { tier, period, expiresAt, receipt };
      return Promise.resolve(entitlement);
    },
    restore: () => Promise.resolve(entitlement),
    currentEntitlement: () => Promise.resolve(entitlement),
  };
}
