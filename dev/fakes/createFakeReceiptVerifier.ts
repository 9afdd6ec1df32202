import type { ReceiptVerifier, VerifiedReceipt } from "@/functions/src/adapters/ReceiptVerifier";

// Stands for the store's signature.
const RECEIPT_PREFIX = "fake-store:";

export function createFakeReceipt(contents: VerifiedReceipt): string {
  return RECEIPT_PREFIX + JSON.stringify(contents);
}

function parseFakeReceipt(receipt: string): VerifiedReceipt | null {
  return receipt.startsWith(RECEIPT_PREFIX)
    ? (JSON.parse(receipt.slice(RECEIPT_PREFIX.length)) as VerifiedReceipt)
    : null;
}

/** Accepts only the output of `createFakeReceipt`. */
export function createFakeReceiptVerifier(): ReceiptVerifier {
  return { verifyReceipt: (receipt) => Promise.resolve(parseFakeReceipt(receipt)) };
}
