import { ActionError } from "../../../domain/ActionError";
import type { ActionInput } from "../../../domain/actions";
import type { Order, OrderStatus } from "../../../domain/models/order";
import type { ActionContext } from "../core/context";
import { logError } from "../core/logError";
import { applyChargeStatus } from "./applyChargeStatus";
import { callPayments, requirePayments } from "./callPayments";
import { getOrCreateOrder } from "./getOrCreateOrder";

async function chargeOrder(context: ActionContext, order: Order, paymentMethodId: string): Promise<OrderStatus> {
  const { id: orderId, userId, totalMinor: amountMinor, currency } = order;
  const request = { orderId, userId, paymentMethodId, amountMinor, currency };

  try {
    const chargeStatus = await callPayments(context, (payments) => payments.createCharge(request));
    return await applyChargeStatus(context, orderId, chargeStatus);
  } catch (error) {
    logError("Charge", error);
    throw new ActionError("paymentUnconfirmed", `The outcome of the charge for orderId=${orderId} is unknown`);
  }
}

/**
 * Stores the order as pending before it charges, so that `reconcileOrder` finds every charge whose outcome is lost.
 * Resolves with the order still pending if the vendor is processing the charge.
 */
export async function payOrder(context: ActionContext, input: ActionInput<"payOrder">): Promise<void> {
  requirePayments(context);
  const order = await getOrCreateOrder(context, input);

  const status = order.status === "pending" ? await chargeOrder(context, order, input.paymentMethodId) : order.status;
  if (status === "failed") {
    throw new ActionError("paymentFailed", `orderId=${order.id} has failed; paying again needs a new id`);
  }
}
