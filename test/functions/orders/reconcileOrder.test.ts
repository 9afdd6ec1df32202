import { logger } from "firebase-functions";

import type { Payments } from "@/functions/src/adapters/Payments";
import { processDeadlines } from "@/functions/src/deadlines/processDeadlines";
import { reconcileOrder } from "@/functions/src/orders/reconcileOrder";
import { APPROVED_CARD } from "@/test/fakes/createFakePayments";
import { listNotificationTypes } from "@/test/support/documents";
import { setUpTestServer } from "@/test/support/setUpTestServer";

import { createCheckout } from "./createCheckout";

const server = setUpTestServer();

beforeEach(() => {
  jest.spyOn(logger, "error").mockImplementation(() => undefined);
});

/** Pays once with `createCharge` replaced, so that the order stays pending. */
async function createUnconfirmedOrder(createCharge: Payments["createCharge"]) {
  const checkout = await createCheckout(server);
  jest.spyOn(server.payments, "createCharge").mockImplementationOnce(createCharge);
  await expect(checkout.payOrder()).rejects.toMatchObject({ reason: "paymentUnconfirmed" });
  return checkout;
}

function createUnchargedOrder() {
  return createUnconfirmedOrder(() => Promise.reject(new Error("Injected vendor failure")));
}

/** The vendor charges the card, and the transaction that would record it fails. */
function createUnrecordedCharge() {
  const { createCharge } = server.payments;
  return createUnconfirmedOrder((request) => {
    jest.spyOn(server.firestore, "runTransaction").mockRejectedValueOnce(new Error("Injected crash"));
    return createCharge(request);
  });
}

describe("payOrder with a vendor fault", () => {
  it("leaves the order pending if the vendor does not respond", async () => {
    const timeout = new AbortController();
    jest.spyOn(AbortSignal, "timeout").mockReturnValue(timeout.signal);

    const { getOrder } = await createUnconfirmedOrder(() => new Promise(() => timeout.abort()));

    expect(await getOrder()).toMatchObject({ status: "pending" });
  });

  it("completes the pending order on a retry", async () => {
    const { payOrder, getOrder } = await createUnrecordedCharge();

    await payOrder();

    expect(await getOrder()).toMatchObject({ status: "paid" });
  });

  it("starts no charge on a retry after ordering has closed", async () => {
    const { payOrder, orderId } = await createUnchargedOrder();
    server.clock.advanceTime({ hours: 2 });

    await expect(payOrder()).rejects.toMatchObject({ reason: "orderingClosed" });
    expect(server.payments.getCharge(orderId)).toBeUndefined();
  });
});

describe("reconcileOrder", () => {
  it("delivers the order to the venue after a crash between charge and write", async () => {
    const { getOrder, venue } = await createUnrecordedCharge();
    server.clock.advanceTime({ minutes: 1 });

    await processDeadlines(server);

    expect(await getOrder()).toMatchObject({ status: "paid", reconcileAt: null });
    expect(await listNotificationTypes(server, venue.ownerId)).toEqual(["orderReceived"]);
  });

  it("does nothing before the order is due", async () => {
    const { getOrder, orderId } = await createUnchargedOrder();
    server.clock.advanceTime({ seconds: 59 });

    await reconcileOrder(server, orderId);

    expect(await getOrder()).toMatchObject({ status: "pending" });
  });

  it("fails an order for which the vendor has no charge", async () => {
    const { getOrder, orderId } = await createUnchargedOrder();
    server.clock.advanceTime({ minutes: 1 });

    await reconcileOrder(server, orderId);

    expect(await getOrder()).toMatchObject({ status: "failed" });
  });

  it("refunds a charge that reaches the vendor after the order has failed", async () => {
    const { orderId } = await createUnchargedOrder();
    server.clock.advanceTime({ minutes: 1 });
    await reconcileOrder(server, orderId);
    const request = { orderId, userId: "maya", paymentMethodId: APPROVED_CARD.id, amountMinor: 1500, currency: "GBP" };
    await server.payments.createCharge(request);
    server.clock.advanceTime({ minutes: 1 });

    await reconcileOrder(server, orderId);

    expect(server.payments.getCharge(orderId)?.status).toBe("refunded");
  });

  it("stops looking for a missing charge after a day", async () => {
    const { getOrder, orderId } = await createUnchargedOrder();
    server.clock.advanceTime({ days: 1 });

    await reconcileOrder(server, orderId);

    expect(await getOrder()).toMatchObject({ status: "failed", reconcileAt: null });
  });

  it("refunds a charge that settles after the date has ended", async () => {
    const { getOrder, orderId } = await createUnrecordedCharge();
    server.clock.advanceTime({ hours: 2 });

    await reconcileOrder(server, orderId);

    expect(await getOrder()).toMatchObject({ status: "refunded", reconcileAt: null });
    expect(server.payments.getCharge(orderId)?.status).toBe("refunded");
  });

  it("notifies only the member of an automatic refund", async () => {
    const { orderId, venue } = await createUnrecordedCharge();
    server.clock.advanceTime({ hours: 2 });

    await reconcileOrder(server, orderId);

    expect(await listNotificationTypes(server, "maya")).toEqual(["orderRefunded"]);
    expect(await listNotificationTypes(server, venue.ownerId)).toEqual([]);
  });

  it("checks a processing charge again after a delay equal to the order's age", async () => {
    const { getOrder, orderId } = await createUnchargedOrder();
    jest.spyOn(server.payments, "getChargeStatus").mockResolvedValue("processing");
    server.clock.setTime("2027-01-14T12:04:00Z");

    await reconcileOrder(server, orderId);

    expect(await getOrder()).toMatchObject({ status: "pending", reconcileAt: Date.parse("2027-01-14T12:08:00Z") });
  });

  it("succeeds on the next run if the vendor fails", async () => {
    const { getOrder, orderId } = await createUnrecordedCharge();
    jest.spyOn(server.payments, "getChargeStatus").mockRejectedValueOnce(new Error("Injected vendor failure"));
    server.clock.advanceTime({ minutes: 1 });
    await expect(reconcileOrder(server, orderId)).rejects.toThrow("Injected vendor failure");

    await reconcileOrder(server, orderId);

    expect(await getOrder()).toMatchObject({ status: "paid" });
  });
});
