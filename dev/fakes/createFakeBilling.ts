import type { Billing } from "@/services/adapters/Billing";

export function createFakeBilling(): Billing {
  return {};
}
