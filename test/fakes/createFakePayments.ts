import type { PaymentMethod } from "@/domain/models/order";
import type { ChargeRequest, ChargeStatus, Payments } from "@/functions/src/adapters/Payments";

export const APPROVED_CARD: PaymentMethod = { id: "approved-card", label: "Visa ending 4242" };
export const DECLINED_CARD: PaymentMethod = { id: "declined-card", label: "Visa ending 0002 (declines)" };

export interface FakeCharge extends ChargeRequest {
  status: ChargeStatus;
}

/** Charges by order id: the subset of `Map` that the fake uses. */
interface ChargeStore {
  get: (orderId: string) => FakeCharge | undefined;
  set: (orderId: string, charge: FakeCharge) => void;
}

interface FakePayments extends Payments {
  getCharge: (orderId: string) => FakeCharge | undefined;
}

/** A payment vendor at which every member has `APPROVED_CARD` and `DECLINED_CARD`. */
export function createFakePayments(charges: ChargeStore = new Map<string, FakeCharge>()): FakePayments {
  return {
    getCharge: (orderId) => charges.get(orderId),
    listPaymentMethods: async () => [APPROVED_CARD, DECLINED_CARD],
    async createCharge(request) {
      const existingCharge = charges.get(request.orderId);
      if (existingCharge !== undefined) {
        return existingCharge.status;
      }
      const status = request.paymentMethodId === APPROVED_CARD.id ? "succeeded" : "declined";
      charges.set(request.orderId, { ...request, status });
      return status;
    },
    getChargeStatus: async (orderId) => charges.get(orderId)?.status ?? null,
    async refundCharge(orderId) {
      const charge = charges.get(orderId);
      if (charge?.status !== "succeeded" && charge?.status !== "refunded") {
        throw new Error(`No refundable charge for orderId=${orderId}: status=${String(charge?.status)}`);
      }
      charges.set(orderId, { ...charge, status: "refunded" });
    },
  };
}
