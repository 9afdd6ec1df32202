import type { Entitlement } from "../../../domain/models/plan";

export interface VerifiedReceipt extends Entitlement {
  /** The store's id for the subscription, which stays the same across renewals. */
  subscriptionId: string;
}

export interface ReceiptVerifier {
  /** Resolves with null if the store did not issue `receipt` or has revoked it. Rejects if the store is unreachable. */
  verifyReceipt: (receipt: string) => Promise<VerifiedReceipt | null>;
}
