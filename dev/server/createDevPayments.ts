import type { Payments } from "@/functions/src/adapters/Payments";
import { createFakePayments } from "@/test/fakes/createFakePayments";

export function createDevPayments(): Payments {
  return createFakePayments();
}
