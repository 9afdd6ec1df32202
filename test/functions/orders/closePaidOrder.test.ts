import { logger } from "firebase-functions";

import { ERASED_USER_ID } from "@/domain/models/user";
import { reconcileOrder } from "@/functions/src/orders/reconcileOrder";
import { createVenue } from "@/test/factories/accounts";
import { DECLINED_CARD } from "@/test/fakes/createFakePayments";
import { listNotificationTypes } from "@/test/support/documents";
import { runAction } from "@/test/support/runAction";
import { setUpTestServer } from "@/test/support/setUpTestServer";

import { createCheckout } from "./createCheckout";

const server = setUpTestServer();

async function createPaidOrder() {
  const { payOrder, getOrder, orderId, venue } = await createCheckout(server);
  await payOrder();
  return {
    orderId,
    getOrder,
    markServed: () => runAction(server, venue.ownerId, "markOrderServed", { orderId }),
    refundOrder: () => runAction(server, venue.ownerId, "refundOrder", { orderId }),
  };
}

describe("markOrderServed", () => {
  it("marks a paid order served", async () => {
    const { markServed, getOrder } = await createPaidOrder();

    await markServed();

    expect(await getOrder()).toMatchObject({ status: "served" });
  });

  it("notifies the member once for a repeated call", async () => {
    const { markServed } = await createPaidOrder();

    await markServed();
    await markServed();

    expect(await listNotificationTypes(server, "maya")).toEqual(["orderServed"]);
  });

  it("creates no notification for an erased member", async () => {
    const { markServed, orderId } = await createPaidOrder();
    await server.getCollection("orders").doc(orderId).update({ userId: ERASED_USER_ID });

    await markServed();

    expect(await listNotificationTypes(server, ERASED_USER_ID)).toEqual([]);
  });

  it("rejects a refunded order", async () => {
    const { markServed, refundOrder } = await createPaidOrder();
    await refundOrder();

    await expect(markServed()).rejects.toMatchObject({ reason: "orderAlreadyRefunded" });
  });

  it("reports a failed order as not found", async () => {
    const { payOrder, orderId, venue } = await createCheckout(server);
    await expect(payOrder({ paymentMethodId: DECLINED_CARD.id })).rejects.toThrow();

    const result = runAction(server, venue.ownerId, "markOrderServed", { orderId });

    await expect(result).rejects.toMatchObject({ reason: "notFound" });
  });
});

describe("refundOrder", () => {
  it("refunds the charge", async () => {
    const { refundOrder, getOrder, orderId } = await createPaidOrder();

    await refundOrder();

    expect(await getOrder()).toMatchObject({ status: "refunded", reconcileAt: null });
    expect(server.payments.getCharge(orderId)?.status).toBe("refunded");
  });

  it("notifies the member once for a repeated call", async () => {
    const { refundOrder } = await createPaidOrder();

    await refundOrder();
    await refundOrder();

    expect(await listNotificationTypes(server, "maya")).toEqual(["orderRefunded"]);
  });

  it("leaves a refund that the vendor failed for reconcileOrder to complete", async () => {
    const { refundOrder, orderId } = await createPaidOrder();
    jest.spyOn(logger, "error").mockImplementation(() => undefined);
    jest.spyOn(server.payments, "refundCharge").mockRejectedValueOnce(new Error("Injected vendor failure"));
    await refundOrder();
    server.clock.advanceTime({ minutes: 1 });

    await reconcileOrder(server, orderId);

    expect(server.payments.getCharge(orderId)?.status).toBe("refunded");
  });

  it("keeps the charge of a served order", async () => {
    const { markServed, refundOrder, orderId } = await createPaidOrder();
    await markServed();

    await expect(refundOrder()).rejects.toMatchObject({ reason: "orderAlreadyServed" });
    expect(server.payments.getCharge(orderId)?.status).toBe("succeeded");
  });

  it("reports another venue's order as not found", async () => {
    const { orderId } = await createPaidOrder();
    const { ownerId } = await createVenue(server);

    await expect(runAction(server, ownerId, "refundOrder", { orderId })).rejects.toMatchObject({ reason: "notFound" });
  });
});
