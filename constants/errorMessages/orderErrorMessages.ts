import type { OrderErrorReason } from "@/domain/actions/orderActions";

export const orderErrorMessages: Record<OrderErrorReason, string> = {
  orderingClosed: "Ordering has closed for this table. The staff can still help you.",
  itemUnavailable: "Something in your order has just sold out. You haven’t been charged.",
  priceChanged: "A price has just changed. You haven’t been charged.",
  paymentsUnavailable: "Paying in the app isn’t available. Please order with the staff.",
  paymentFailed: "Your payment was declined, so nothing was ordered. Try another card.",
  paymentUnconfirmed: "We couldn’t confirm your payment. Try again: you won’t be charged twice.",
  otherOrderPending: "We’re still confirming your last payment. Try again in a moment.",
  orderAlreadyServed: "This order has already been served.",
  orderAlreadyRefunded: "This order has already been refunded.",
};
