import { randomUUID } from "node:crypto";

import type { Order } from "@/domain/models/order";
import { isOrderingOpen } from "@/domain/orders";
import type { Payments } from "@/functions/src/adapters/Payments";
import { APPROVED_CARD, createFakePayments, DECLINED_CARD } from "@/test/fakes/createFakePayments";

import { buildCall, type Call, type Command, defineCommand } from "./Command";
import { MENU_ITEM_PRICE_MINOR, type Simulation } from "./Simulation";

type PaymentFault = (charges: Simulation["charges"]) => Partial<Payments>;

function rejectRequest(): Promise<never> {
  return Promise.reject(new Error("ECONNRESET"));
}

const loseRequest: PaymentFault = () => ({ createCharge: rejectRequest, refundCharge: rejectRequest });

const loseResponse: PaymentFault = (charges) => ({
  createCharge: (request) => createFakePayments(charges).createCharge(request).then(rejectRequest),
  refundCharge: (orderId) => createFakePayments(charges).refundCharge(orderId).then(rejectRequest),
});

const delaySettlement: PaymentFault = (charges) => ({
  async createCharge(request) {
    const charge = charges.get(request.orderId) ?? { ...request, status: "processing" };
    charges.set(request.orderId, charge);
    return charge.status;
  },
});

function injectFault({ weight, listCalls }: Command, createFault: PaymentFault): Command {
  return defineCommand(weight / 2, (state, selectTargets) =>
    listCalls(state, selectTargets).map((call) => ({
      ...call,
      executeCall(simulation) {
        const payments = { ...createFakePayments(simulation.charges), ...createFault(simulation.charges) };
        return call.executeCall({ ...simulation, server: { ...simulation.server, payments } });
      },
    })),
  );
}

function buildPayment(order: Pick<Order, "id" | "userId" | "dateId" | "venueId">, paymentMethodId: string): Call {
  return buildCall(order.userId, "payOrder", {
    orderId: order.id,
    dateId: order.dateId,
    items: [{ menuItemId: order.venueId, qty: 2 }],
    expectedTotalMinor: 2 * MENU_ITEM_PRICE_MINOR,
    paymentMethodId,
  });
}

function defineNewOrder(weight: number, paymentMethodId: string): Command {
  return defineCommand(weight, ({ dates, nowMs }, selectTargets) =>
    selectTargets(dates, (date) => isOrderingOpen(date, nowMs)).flatMap(({ id: dateId, venueId, memberIds }) =>
      memberIds.map((userId) => buildPayment({ id: randomUUID(), userId, dateId, venueId }, paymentMethodId)),
    ),
  );
}

function defineOrderDecision(action: "markOrderServed" | "refundOrder"): Command {
  return defineCommand(2, ({ orders }, selectTargets) =>
    selectTargets(orders, ({ status }) => status === "paid").map(({ id, venueId }) =>
      buildCall(venueId, action, { orderId: id }),
    ),
  );
}

const payOrder = defineNewOrder(16, APPROVED_CARD.id);
const refundOrder = defineOrderDecision("refundOrder");

export const ORDER_COMMANDS: Record<string, Command> = {
  payOrder,
  payWithDeclinedCard: defineNewOrder(3, DECLINED_CARD.id),
  payWithLostRequest: injectFault(payOrder, loseRequest),
  payWithLostResponse: injectFault(payOrder, loseResponse),
  payWithDelayedSettlement: injectFault(payOrder, delaySettlement),

  retryPayment: defineCommand(5, ({ orders }, selectTargets) =>
    selectTargets(orders, ({ status }) => status === "pending").map((order) => buildPayment(order, APPROVED_CARD.id)),
  ),

  settleCharge: defineCommand(5, (state) =>
    state.charges
      .filter(({ status }) => status === "processing")
      .flatMap((charge) =>
        (["succeeded", "declined"] as const).map((status): Call => ({
          description: `orderId=${charge.orderId} status=${status}`,
          executeCall: ({ charges }) => charges.set(charge.orderId, { ...charge, status }),
        })),
      ),
  ),

  markOrderServed: defineOrderDecision("markOrderServed"),
  refundOrder,
  refundWithLostRequest: injectFault(refundOrder, loseRequest),
  refundWithLostResponse: injectFault(refundOrder, loseResponse),
};
