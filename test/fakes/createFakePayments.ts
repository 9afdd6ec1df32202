import type { Payments } from "@/functions/src/adapters/Payments";

export function createFakePayments(): Payments {
  return {};
}
