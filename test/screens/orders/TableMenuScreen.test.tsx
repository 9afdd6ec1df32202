import { act, fireEventAsync, screen } from "@testing-library/react-native";

import { ActionError } from "@/domain/ActionError";
import type { OrderStatus } from "@/domain/models/order";
import { HOUR_MS, SECOND_MS } from "@/domain/time";
import { buildVenue } from "@/test/builders/accounts";
import { buildPlannedDate } from "@/test/builders/dates";
import { buildMenuItem, buildOrder } from "@/test/builders/orders";
import type { FakeBackend } from "@/test/fakes/createFakeBackend";
import { APPROVED_CARD, DECLINED_CARD } from "@/test/fakes/createFakePayments";

import { createMemberBackend, USER_ID, VENUE_ID } from "../support/backends";
import { pressButton } from "../support/pressButton";
import { advanceTime, getCurrentRoute, openScreen, renderApp, setOnline } from "../support/renderApp";

function createTableBackend() {
  const backend = createMemberBackend();
  backend.setDocument("venues", VENUE_ID, buildVenue(VENUE_ID, "owner"));
  backend.setDocument("dates", "date-1", buildPlannedDate({ status: "checkedIn", startAt: Date.now() }));
  backend.setDocument("menuItems", "house-red", buildMenuItem("house-red", VENUE_ID));
  backend.mockCall("listPaymentMethods").mockResolvedValue({ paymentMethods: [APPROVED_CARD, DECLINED_CARD] });
  return backend;
}

async function openMenu(backend = createTableBackend()) {
  await renderApp(backend);
  await openScreen("TableMenu", { dateId: "date-1" });
  return backend;
}

async function openCheckout(backend = createTableBackend()) {
  await openMenu(backend);
  await pressButton("Add House red");
  await pressButton("Add House red");
  await pressButton(/Review 2 items/);
  return backend;
}

function setOrder(backend: FakeBackend, id: string, status: OrderStatus) {
  backend.setDocument("orders", id, buildOrder({ id, status, userId: USER_ID, venueId: VENUE_ID }));
}

function listSentOrderIds(backend: FakeBackend): string[] {
  return backend.mockCall("payOrder").mock.calls.map(([{ orderId }]) => orderId);
}

describe("TableMenuScreen: menu", () => {
  it("offers no control for a sold-out item", async () => {
    const backend = createTableBackend();
    backend.setDocument("menuItems", "house-red", { available: false });

    await openMenu(backend);

    expect(screen.getByText("Sold out")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Add House red" })).toBeNull();
  });

  it("is read-only without a payment vendor", async () => {
    const backend = createTableBackend();
    backend.mockCall("listPaymentMethods").mockResolvedValue({ paymentMethods: null });

    await openMenu(backend);

    expect(screen.getByText(/^Paying in the app isn’t available/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Add House red" })).toBeNull();
  });

  it.each([
    ["pending", "progressbar", "Loading"],
    ["internal", "button", "Try again"],
  ] as const)("shows the state for a menu read that is %s", async (fault, role, name) => {
    const backend = createTableBackend();
    backend.setReadFault("menuItems", fault);

    await openMenu(backend);

    expect(screen.getByRole(role, { name })).toBeOnTheScreen();
  });

  it("shows no menu until both members have checked in", async () => {
    const backend = createTableBackend();
    backend.setDocument("dates", "date-1", { status: "confirmed", checkinA: Date.now() });

    await openMenu(backend);

    expect(screen.getByText("Ordering isn’t open yet")).toBeOnTheScreen();
    expect(screen.queryByText("House red")).toBeNull();
  });

  it("closes 2 hours after the start and keeps the earlier orders", async () => {
    const backend = createTableBackend();
    backend.setDocument("dates", "date-1", { startAt: Date.now() - 2 * HOUR_MS + 5 * SECOND_MS });
    setOrder(backend, "order-1", "served");
    await openMenu(backend);

    await advanceTime(10 * SECOND_MS);

    expect(screen.getByText("Ordering has closed")).toBeOnTheScreen();
    expect(screen.getByText("2× House red")).toBeOnTheScreen();
  });
});

describe("TableMenuScreen: checkout", () => {
  it("sends one payment for a double tap, with the chosen card and the displayed total", async () => {
    const backend = await openCheckout();
    await fireEventAsync.press(screen.getByRole("radio", { name: DECLINED_CARD.label }));

    await pressButton("Pay £15.00");
    await pressButton("Pay £15.00");

    const items = [{ menuItemId: "house-red", qty: 2 }];
    expect(backend.mockCall("payOrder").mock.calls).toMatchObject([
      [{ items, expectedTotalMinor: 1500, paymentMethodId: DECLINED_CARD.id }],
    ]);
  });

  it.each([
    [1, "timeout"],
    [1, "paymentUnconfirmed"],
    [2, "paymentFailed"],
  ] as const)("uses %i order ids for two attempts that end with %s", async (expectedIdCount, reason) => {
    const backend = await openCheckout();
    backend.mockCall("payOrder").mockRejectedValue(new ActionError(reason, "Injected failure"));

    await pressButton("Pay £15.00");
    await pressButton("Pay £15.00");

    expect(listSentOrderIds(backend)).toHaveLength(2);
    expect(new Set(listSentOrderIds(backend)).size).toBe(expectedIdCount);
  });

  it("opens the receipt if the order is paid although the response was lost", async () => {
    const backend = await openCheckout();
    backend.mockCall("payOrder").mockImplementation(async ({ orderId }) => {
      setOrder(backend, orderId, "paid");
      throw new ActionError("timeout", "Injected timeout");
    });

    await pressButton("Pay £15.00");

    expect(getCurrentRoute()?.name).toBe("OrderReceipt");
  });

  it("resumes a pending order after a restart", async () => {
    const backend = createTableBackend();
    setOrder(backend, "order-1", "pending");
    await openMenu(backend);
    await pressButton(/Finish paying/);

    await pressButton("Pay £15.00");

    expect(listSentOrderIds(backend)).toEqual(["order-1"]);
  });

  it.each([
    [{ priceMinor: 800 }, /^House red is now £8.00, not £7.50/],
    [{ available: false }, /^House red has sold out/],
  ])("replaces Pay with an explanation after the item changes to %j", async (change, expectedMessage) => {
    const backend = await openCheckout();

    await act(async () => backend.setDocument("menuItems", "house-red", change));

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^Pay/ })).toBeNull();
  });

  it("pays a changed total once the member has accepted it", async () => {
    const backend = await openCheckout();
    await act(async () => backend.setDocument("menuItems", "house-red", { priceMinor: 800 }));

    await pressButton("Accept the new total");
    await pressButton("Pay £16.00");

    expect(backend.mockCall("payOrder").mock.calls).toMatchObject([[{ expectedTotalMinor: 1600 }]]);
  });

  it("disables Pay offline", async () => {
    await openCheckout();

    await setOnline(false);

    expect(screen.getByRole("button", { name: "Pay £15.00" })).toBeDisabled();
  });

  it("loads the cards again after a failure", async () => {
    const backend = createTableBackend();
    backend.mockCall("listPaymentMethods").mockRejectedValueOnce(new ActionError("timeout", "Injected timeout"));
    await openCheckout(backend);

    await pressButton("Load my cards");

    expect(screen.getByRole("radio", { name: APPROVED_CARD.label })).toBeChecked();
  });
});

describe("OrderReceiptScreen", () => {
  it.each([
    ["paid", "It’s on its way"],
    ["served", "Served. Enjoy!"],
    ["failed", "The payment didn’t go through"],
    ["refunded", "Refunded in full"],
  ] as const)("updates when a pending order becomes %s", async (status, expectedTitle) => {
    const backend = createTableBackend();
    setOrder(backend, "order-1", "pending");
    await renderApp(backend);
    await openScreen("OrderReceipt", { dateId: "date-1", orderId: "order-1" });

    await act(async () => setOrder(backend, "order-1", status));

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });
});
