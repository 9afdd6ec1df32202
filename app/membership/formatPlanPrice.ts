import { formatPrice } from "@/domain/money";
import type { StorePlan } from "@/services/adapters/Billing";

/** "£9.99 a month". */
export function formatPlanPrice({ priceMinor, currency, period }: StorePlan): string {
  return `${formatPrice(priceMinor, currency)} a ${period}`;
}
