import { createUser, createVenue } from "@/test/factories/accounts";
import { createMenuItem } from "@/test/factories/orders";
import { APPROVED_CARD, DECLINED_CARD } from "@/test/fakes/createFakePayments";
import { listDocuments, listNotificationTypes } from "@/test/support/documents";
import { runAction } from "@/test/support/runAction";
import { setUpTestServer } from "@/test/support/setUpTestServer";

import { createCheckout } from "./createCheckout";

const server = setUpTestServer();

describe("payOrder", () => {
  it("stores a paid order with the menu's names and prices", async () => {
    const { payOrder, getOrder, menuItem } = await createCheckout(server);

    await payOrder();

    expect(await getOrder()).toMatchObject({
      status: "paid",
      tableName: "Window",
      items: [{ menuItemId: menuItem.id, qty: 2, name: "House red", priceMinor: 750 }],
      totalMinor: 1500,
      reconcileAt: null,
    });
  });

  it("charges a price in yen without scaling it", async () => {
    const { payOrder, orderId, venue } = await createCheckout(server, { currency: "JPY" });
    const { id } = await createMenuItem(server, venue, { priceMinor: 800 });

    await payOrder({ items: [{ menuItemId: id, qty: 1 }], expectedTotalMinor: 800 });

    expect(server.payments.getCharge(orderId)).toMatchObject({ amountMinor: 800, currency: "JPY" });
  });

  it("stores one order and notifies the venue once for a double tap", async () => {
    const { payOrder, venue } = await createCheckout(server);

    await Promise.all([payOrder(), payOrder()]);

    expect(await listDocuments(server, "orders")).toMatchObject([{ status: "paid" }]);
    expect(await listNotificationTypes(server, venue.ownerId)).toEqual(["orderReceived"]);
  });

  it("does not charge a paid order again", async () => {
    const { payOrder } = await createCheckout(server);
    const createCharge = jest.spyOn(server.payments, "createCharge");
    await payOrder();

    await payOrder();

    expect(createCharge).toHaveBeenCalledTimes(1);
  });

  it("does not trust a price that the client sends", async () => {
    const { payOrder, orderId, menuItem } = await createCheckout(server);
    const forgedLine = { menuItemId: menuItem.id, qty: 2, priceMinor: 1 };

    const result = payOrder({ items: [forgedLine], expectedTotalMinor: 2 });

    await expect(result).rejects.toMatchObject({ reason: "priceChanged" });
    expect(server.payments.getCharge(orderId)).toBeUndefined();
  });

  it.each([
    ["priceChanged", { priceMinor: 800 }],
    ["itemUnavailable", { available: false }],
    ["itemUnavailable", { currency: "EUR" }],
  ])("rejects with %s after the menu item changes to %j", async (reason, change) => {
    const { payOrder, menuItem } = await createCheckout(server);
    await server.getCollection("menuItems").doc(menuItem.id).update(change);

    await expect(payOrder()).rejects.toMatchObject({ reason });
    expect(await listDocuments(server, "orders")).toEqual([]);
  });

  it("rejects an item from another venue's menu", async () => {
    const { payOrder } = await createCheckout(server);
    const { id } = await createMenuItem(server, await createVenue(server));

    await expect(payOrder({ items: [{ menuItemId: id, qty: 2 }] })).rejects.toMatchObject({
      reason: "itemUnavailable",
    });
  });

  it.each([-1, 0, 1.5, 21])("rejects qty=%d", async (qty) => {
    const { payOrder, menuItem } = await createCheckout(server);

    const result = payOrder({ items: [{ menuItemId: menuItem.id, qty }], expectedTotalMinor: 750 * qty });

    await expect(result).rejects.toMatchObject({ reason: "invalidInput" });
  });

  it("fails the order and does not notify the venue if the card is declined", async () => {
    const { payOrder, getOrder, venue } = await createCheckout(server);

    await expect(payOrder({ paymentMethodId: DECLINED_CARD.id })).rejects.toMatchObject({ reason: "paymentFailed" });

    expect(await getOrder()).toMatchObject({ status: "failed", reconcileAt: null });
    expect(await listNotificationTypes(server, venue.ownerId)).toEqual([]);
  });

  it("accepts only a new order id after a failure", async () => {
    const { payOrder } = await createCheckout(server);
    await expect(payOrder({ paymentMethodId: DECLINED_CARD.id })).rejects.toThrow();

    await expect(payOrder()).rejects.toMatchObject({ reason: "paymentFailed" });
    await expect(payOrder({ orderId: "new-order" })).resolves.toBeUndefined();
  });

  it("rejects a member's second order while the first is pending", async () => {
    const { payOrder } = await createCheckout(server);
    jest.spyOn(server.payments, "createCharge").mockResolvedValueOnce("processing");
    await payOrder();

    await expect(payOrder({ orderId: "new-order" })).rejects.toMatchObject({ reason: "otherOrderPending" });
    await expect(payOrder({ orderId: "new-order" }, "theo")).resolves.toBeUndefined();
  });

  it("rejects an existing order id with a different cart", async () => {
    const { payOrder, menuItem } = await createCheckout(server);
    await payOrder();

    const result = payOrder({ items: [{ menuItemId: menuItem.id, qty: 1 }], expectedTotalMinor: 750 });

    await expect(result).rejects.toMatchObject({ reason: "otherOrderPending" });
  });

  it("rejects the other member's order id", async () => {
    const { payOrder } = await createCheckout(server);
    await payOrder();

    await expect(payOrder({}, "theo")).rejects.toMatchObject({ reason: "permissionDenied" });
  });

  it.each(["confirmed", "completed"] as const)("rejects a %s date", async (status) => {
    const { payOrder } = await createCheckout(server);
    await server.getCollection("dates").doc("date-1").update({ status });

    await expect(payOrder()).rejects.toMatchObject({ reason: "orderingClosed" });
  });

  it("rejects 2 hours after the start, before the date is marked completed", async () => {
    const { payOrder } = await createCheckout(server);
    server.clock.advanceTime({ hours: 2 });

    await expect(payOrder()).rejects.toMatchObject({ reason: "orderingClosed" });
  });

  it("rejects a member who is not on the date", async () => {
    const { payOrder } = await createCheckout(server);

    await expect(payOrder({}, await createUser(server))).rejects.toMatchObject({ reason: "orderingClosed" });
  });

  it("rejects a venue that is no longer listed", async () => {
    const { payOrder } = await createCheckout(server, { isListed: false });

    await expect(payOrder()).rejects.toMatchObject({ reason: "orderingClosed" });
  });

  it("stores no order without a payment vendor", async () => {
    const { payOrder } = await createCheckout({ ...server, payments: null });

    await expect(payOrder()).rejects.toMatchObject({ reason: "paymentsUnavailable" });
    expect(await listDocuments(server, "orders")).toEqual([]);
  });
});

describe("listPaymentMethods", () => {
  it("returns the vendor's methods", async () => {
    const result = await runAction(server, await createUser(server), "listPaymentMethods", {});

    expect(result).toEqual({ paymentMethods: [APPROVED_CARD, DECLINED_CARD] });
  });

  it("returns null without a payment vendor", async () => {
    const result = await runAction({ ...server, payments: null }, await createUser(server), "listPaymentMethods", {});

    expect(result).toEqual({ paymentMethods: null });
  });
});
