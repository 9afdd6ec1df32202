import type { ReceiptVerifier } from "@/functions/src/adapters/ReceiptVerifier";

export function createFakeReceiptVerifier(): ReceiptVerifier {
  return {};
}
