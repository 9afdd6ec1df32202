import type { orderActions } from "../../../domain/actions/orderActions";
import type { ActionHandlers } from "../core/ActionHandlers";
import { listPaymentMethods } from "./listPaymentMethods";
import { markOrderServed } from "./markOrderServed";
import { payOrder } from "./payOrder";
import { refundOrder } from "./refundOrder";

export const orderHandlers: ActionHandlers<keyof typeof orderActions> = {
  listPaymentMethods,
  markOrderServed,
  payOrder,
  refundOrder,
};
