import { array, number, object, string } from "yup";

import type { PaymentMethod } from "../models/order";
import { SECOND_MS } from "../time";
import { type ActionDefinitions, emptyInputSchema, idSchema } from "./actionDefinition";

export const MAX_ORDER_LINE_COUNT = 30;
export const MAX_ITEM_QUANTITY = 20;

/** Covers a cold start and the server's timeout for the payment vendor. */
const PAYMENT_ACTION_TIMEOUT_MS = 30 * SECOND_MS;

const orderLinesSchema = array(
  object({ menuItemId: idSchema, qty: number().required().integer().min(1).max(MAX_ITEM_QUANTITY) }).required(),
)
  .required()
  .min(1)
  .max(MAX_ORDER_LINE_COUNT);

export const orderActions = {
  listPaymentMethods: { audience: "member", schema: emptyInputSchema },
  payOrder: {
    audience: "member",
    timeoutMs: PAYMENT_ACTION_TIMEOUT_MS,
    schema: object({
      orderId: idSchema,
      dateId: idSchema,
      items: orderLinesSchema,
      /** The total that the member saw. It is compared with the server's total and never charged. */
      expectedTotalMinor: number().required().integer(),
      paymentMethodId: string().required().max(255),
    }),
  },
  markOrderServed: { audience: "venue", schema: object({ orderId: idSchema }) },
  refundOrder: { audience: "venue", timeoutMs: PAYMENT_ACTION_TIMEOUT_MS, schema: object({ orderId: idSchema }) },
} satisfies ActionDefinitions;

export interface OrderOutputs {
  /** `paymentMethods` is null if the operator has connected no payment vendor. */
  listPaymentMethods: { paymentMethods: PaymentMethod[] | null };
}

export type OrderErrorReason =
  | "orderingClosed"
  | "itemUnavailable"
  | "priceChanged"
  | "paymentsUnavailable"
  | "paymentFailed"
  | "paymentUnconfirmed"
  | "otherOrderPending"
  | "orderAlreadyServed"
  | "orderAlreadyRefunded";
