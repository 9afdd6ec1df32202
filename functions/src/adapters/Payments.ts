import type { PaymentMethod } from "../../../domain/models/order";

/** A `processing` charge becomes `succeeded` or `declined` later. */
export type ChargeStatus = "processing" | "succeeded" | "declined" | "refunded";

export interface ChargeRequest {
  /** The idempotency key. */
  orderId: string;
  userId: string;
  paymentMethodId: string;
  amountMinor: number;
  currency: string;
}

/** The vendor of table payments. A rejection means that the outcome is unknown; a declined card is a result. */
export interface Payments {
  listPaymentMethods: (userId: string) => Promise<PaymentMethod[]>;
  /**
   * Charges at most once for each `orderId`: a repeated call returns the status of the existing charge.
   * Declines a `paymentMethodId` that does not belong to `userId`.
   */
  createCharge: (request: ChargeRequest) => Promise<ChargeStatus>;
  /** Returns null if the vendor has no charge for `orderId`. */
  getChargeStatus: (orderId: string) => Promise<ChargeStatus | null>;
  /** Refunds the whole charge. A repeated call has no further effect. */
  refundCharge: (orderId: string) => Promise<void>;
}
