import { expect } from "@playwright/test";

import type { Venue } from "@/domain/models/venue";
import { reconcileOrder } from "@/functions/src/orders/reconcileOrder";

import { createVenue } from "../factories/accounts";
import { createMenuItem, placeOrder } from "../factories/orders";
import { createFakePayments } from "../fakes/createFakePayments";
import type { TestServer } from "../support/TestServer";
import { captureScreen } from "./support/captureScreen";
import { test } from "./support/fixtures";
import { expectText, openTab, setOnline, tapButton } from "./support/interactions";
import { createDateInProgress, openTableMenu, payWithCard, reviewOrder, serveFirstOrder } from "./support/orders";

async function createMenu(server: TestServer, venue: Venue) {
  const createItem = (section: string, name: string, description: string, priceMinor: number, available = true) =>
    createMenuItem(server, venue, { section, name, description, priceMinor, available });

  return {
    wine: await createItem("By the glass", "House red", "Soft, with plum and pepper", 750),
    fizz: await createItem("By the glass", "Elderflower fizz", "Alcohol-free", 500),
    cheese: await createItem("To share", "Baked camembert", "Honey, thyme, warm bread", 1200),
    olives: await createItem("To share", "Marinated olives", "Lemon and fennel", 450, false),
  };
}

test("a member orders twice, and the venue serves one order and refunds the other", async ({ server, openApp }) => {
  const { senderId, venue, dateId, startAt } = await createDateInProgress(server);
  const otherDate = await createDateInProgress(server, { venue, startAt });
  const { wine, fizz } = await createMenu(server, venue);
  const [page, venuePage] = await Promise.all([openApp(senderId), openApp(venue.ownerId)]);

  await test.step("show no menu unless the date is checked in", async () => {
    const dateRef = server.getCollection("dates").doc(dateId);
    await openTableMenu(page);
    await dateRef.update({ status: "confirmed" });
    await expectText(page, "Ordering isn’t open yet");
    await captureScreen(page, "orders-not-open");
    await dateRef.update({ status: "checkedIn" });
  });

  await test.step("fill the cart", async () => {
    for (const itemName of ["House red", "House red", "Baked camembert"]) {
      await tapButton(page, `Add ${itemName}`);
    }
    await captureScreen(page, "orders-menu");
    await tapButton(page, /^Review 3 items/);
    await expectText(page, "Pay £27.00");
    await captureScreen(page, "orders-checkout");
  });

  await test.step("accept a changed price and pay", async () => {
    await server.getCollection("menuItems").doc(wine.id).update({ priceMinor: 800 });
    await expectText(page, "House red is now £8.00, not £7.50.");
    await captureScreen(page, "orders-price-changed");
    await tapButton(page, "Accept the new total");
    await page.getByRole("button", { name: "Pay £28.00" }).dblclick();
    await expectText(page, "It’s on its way");
    await captureScreen(page, "orders-receipt-paid");
  });

  await test.step("serve the order", async () => {
    server.clock.setTime(Date.now());
    await placeOrder(server, otherDate.senderId, otherDate.dateId, [[fizz, 2]]);
    await openTab(venuePage, "Orders, 2 new");
    await captureScreen(venuePage, "orders-venue-incoming");
    await serveFirstOrder(venuePage);
    await expectText(page, "Served. Enjoy!");
    await captureScreen(page, "orders-receipt-served");
  });

  await test.step("refund a second order", async () => {
    await tapButton(page, "Done");
    await reviewOrder(page, ["Elderflower fizz"]);
    await payWithCard(page);
    await tapButton(page, "Done");
    await captureScreen(page, "orders-menu-with-orders");
    await tapButton(page, /On its way/);
    await tapButton(venuePage, "Refund 1× Elderflower fizz");
    await captureScreen(venuePage, "orders-venue-refund");
    await tapButton(venuePage, "Refund the order");
    await expectText(page, "Refunded in full");
    await captureScreen(page, "orders-receipt-refunded");
    await openTab(venuePage, "Earlier");
    await expectText(venuePage, "Window · £28.00");
    await captureScreen(venuePage, "orders-venue-earlier");
  });

  await test.step("disable payment offline", async () => {
    await tapButton(page, "Done");
    await setOnline(page, false);
    await tapButton(page, "Add House red");
    await expect(page.getByRole("button", { name: /^Review 1 item/ })).toBeDisabled();
    await captureScreen(page, "orders-menu-offline");
    await setOnline(page, true);
  });

  await test.step("close ordering when the date ends", async () => {
    await server.getCollection("dates").doc(dateId).update({ status: "completed", deadlineAt: null });
    await expectText(page, "Ordering has closed");
    await captureScreen(page, "orders-closed");
  });
});

test("a member cannot pay for a sold-out item, a second pending order or without a vendor", async ({
  server,
  openApp,
}) => {
  const { senderId, venue, dateId } = await createDateInProgress(server);
  const { wine, cheese } = await createMenu(server, venue);
  const page = await openApp(senderId);

  await test.step("lose an item that sells out during checkout", async () => {
    await openTableMenu(page);
    await reviewOrder(page, ["Baked camembert"]);
    await server.getCollection("menuItems").doc(cheese.id).update({ available: false });
    await expectText(page, "Baked camembert has sold out.");
    await captureScreen(page, "orders-sold-out");
    await tapButton(page, "Back to the menu");
  });

  await test.step("follow a pending order until it is reconciled", async () => {
    const processingPayments = { ...createFakePayments(), createCharge: async () => "processing" as const };
    const orderId = await placeOrder({ ...server, payments: processingPayments }, senderId, dateId, [[wine, 2]]);
    await expect(page.getByRole("button", { name: "Add Elderflower fizz" })).toBeDisabled();
    await captureScreen(page, "orders-menu-pending");
    await tapButton(page, /Confirming/);
    await captureScreen(page, "orders-receipt-pending");
    server.clock.advanceTime({ minutes: 1 });
    await reconcileOrder(server, orderId);
    await expectText(page, "The payment didn’t go through");
    await captureScreen(page, "orders-receipt-failed");
    await tapButton(page, "Done");
    await tapButton(page, "Back");
  });

  await test.step("read the menu when the server reports no payment vendor", async () => {
    await page.route("**/handleMemberAction", (route) =>
      route.request().postData()?.includes("listPaymentMethods")
        ? route.fulfill({ json: { result: { paymentMethods: null } } })
        : route.fallback(),
    );
    await openTableMenu(page);
    await expectText(page, "Paying in the app isn’t available.");
    await captureScreen(page, "orders-payments-unavailable");
  });
});

test("a venue edits its menu", async ({ server, openApp }) => {
  const venue = await createVenue(server);
  const page = await openApp(venue.ownerId);
  const soldOutSwitch = page.getByRole("switch", { name: "Crème brûlée sold out" });

  await test.step("add an item", async () => {
    await openTab(page, "Menu");
    await expectText(page, "Write your menu");
    await captureScreen(page, "menu-empty");
    await createMenu(server, venue);
    await tapButton(page, "Add an item");
    await page.getByRole("textbox", { name: "Name" }).fill("Crème brûlée");
    await page.getByRole("textbox", { name: "Price in GBP" }).fill("1,250");
    await tapButton(page, "Add to menu");
    await expectText(page, "with no thousands separator");
    await captureScreen(page, "menu-item-invalid");
    await page.getByRole("textbox", { name: "Price in GBP" }).fill("6,50");
    await page.getByRole("textbox", { name: "Section" }).fill("Something sweet");
    await tapButton(page, "Add to menu");
  });

  await test.step("mark it sold out", async () => {
    await soldOutSwitch.click();
    await expect(soldOutSwitch).toBeChecked();
    await captureScreen(page, "menu-list");
  });

  await test.step("delete it", async () => {
    await tapButton(page, "Edit Crème brûlée, £6.50");
    await captureScreen(page, "menu-item-edit");
    await tapButton(page, "Delete item");
    await captureScreen(page, "menu-item-delete");
    await tapButton(page, "Delete");
    await expect(page.getByRole("switch")).toHaveCount(4);
  });
});
