import { fireEventAsync, screen } from "@testing-library/react-native";

import { ActionError } from "@/domain/ActionError";
import type { MenuItem, Order } from "@/domain/models/order";
import { buildMenuItemsQuery } from "@/services/queries/orderQueries";
import { buildMenuItem, buildOrder } from "@/test/builders/orders";

import { createVenueBackend, VENUE_ID } from "../support/backends";
import { pressButton } from "../support/pressButton";
import { openScreen, renderApp, setOnline } from "../support/renderApp";

async function openOrders(orders: Partial<Order>[]) {
  const backend = createVenueBackend();
  orders.forEach((overrides, index) => {
    const order = buildOrder({ id: `order-${index + 1}`, userId: "guest", venueId: VENUE_ID, ...overrides });
    backend.setDocument("orders", order.id, order);
  });
  await renderApp(backend);
  await openScreen("VenueTabs", { screen: "Orders" });
  return backend;
}

async function openMenu(menuItems: Partial<MenuItem>[]) {
  const backend = createVenueBackend();
  menuItems.forEach((overrides, index) => {
    const menuItem = buildMenuItem(`item-${index + 1}`, VENUE_ID, overrides);
    backend.setDocument("menuItems", menuItem.id, menuItem);
  });
  await renderApp(backend);
  await openScreen("VenueTabs", { screen: "Menu" });
  return { backend, listMenuItems: () => backend.fetchQuery(buildMenuItemsQuery(VENUE_ID)) };
}

async function submitNewItem(price: string) {
  await openScreen("MenuItemEditor", { menuItemId: null });
  await fireEventAsync.changeText(screen.getByLabelText("Name"), " Olives ");
  await fireEventAsync.changeText(screen.getByLabelText("Price in GBP"), price);
  await fireEventAsync.press(screen.getByRole("radio", { name: "To share" }));
  await pressButton("Add to menu");
}

describe("OrdersScreen", () => {
  it("says when there is nothing to serve", async () => {
    await openOrders([{ status: "served" }]);

    expect(screen.getByText("Nothing to serve")).toBeOnTheScreen();
  });

  it("groups paid orders by table", async () => {
    await openOrders([{}, { tableName: "Booth" }, {}]);

    expect(screen.getAllByRole("heading", { name: /^(Window|Booth)$/ })).toHaveLength(2);
  });

  it("counts only paid orders on the tab", async () => {
    await openOrders([{}, {}, { status: "served" }]);

    expect(screen.getByRole("tab", { name: "Orders, 2 new" })).toBeOnTheScreen();
  });

  it("marks an order served", async () => {
    const backend = await openOrders([{}]);

    await pressButton("Served 2× House red");

    expect(backend.mockCall("markOrderServed")).toHaveBeenCalledWith({ orderId: "order-1" });
  });

  it("refunds an order after a confirmation", async () => {
    const backend = await openOrders([{}]);
    await pressButton("Refund 2× House red");

    await pressButton("Refund the order");

    expect(backend.mockCall("refundOrder").mock.calls).toEqual([[{ orderId: "order-1" }]]);
  });

  it("disables Served offline", async () => {
    await openOrders([{}]);

    await setOnline(false);

    expect(screen.getByRole("button", { name: "Served 2× House red" })).toBeDisabled();
  });

  it("lists a refunded order under Earlier", async () => {
    await openOrders([{ status: "refunded" }]);

    await fireEventAsync.press(screen.getByRole("tab", { name: "Earlier" }));

    expect(screen.getByText("Refunded")).toBeOnTheScreen();
  });
});

describe("MenuScreen", () => {
  it("asks for a first item", async () => {
    await openMenu([]);

    expect(screen.getByText("Write your menu")).toBeOnTheScreen();
  });

  it("marks an item sold out", async () => {
    const { listMenuItems } = await openMenu([{}]);

    await fireEventAsync.press(screen.getByRole("switch", { name: "House red sold out" }));

    expect(await listMenuItems()).toMatchObject([{ available: false }]);
  });

  it("flags an item that is priced in a former currency", async () => {
    await openMenu([{ currency: "EUR" }]);

    expect(screen.getByText("Hidden until it has a price in GBP")).toBeOnTheScreen();
  });

  it("states the limit of a full menu", async () => {
    await openMenu(Array.from({ length: 150 }, () => ({})));

    expect(screen.getByText("A menu holds 150 items. Delete one to add another.")).toBeOnTheScreen();
  });
});

describe("MenuItemEditorScreen", () => {
  it("stores a new item with its price in minor units", async () => {
    const { listMenuItems } = await openMenu([]);

    await submitNewItem("4,5");

    expect(await listMenuItems()).toMatchObject([
      { name: "Olives", section: "To share", priceMinor: 450, currency: "GBP" },
    ]);
  });

  it.each(["1,250", "-5"])("refuses the price %s with the reason", async (price) => {
    const { listMenuItems } = await openMenu([]);

    await submitNewItem(price);

    expect(screen.getByText("Enter a price above zero, like 12.50, with no thousands separator.")).toBeOnTheScreen();
    expect(await listMenuItems()).toEqual([]);
  });

  it("keeps the form after a failed save", async () => {
    const { backend } = await openMenu([]);
    jest.spyOn(backend, "saveDocument").mockRejectedValue(new ActionError("timeout", "Injected timeout"));

    await submitNewItem("4.50");

    expect(screen.getByText("That took too long. Try again.")).toBeOnTheScreen();
    expect(screen.getByDisplayValue("4.50")).toBeOnTheScreen();
  });

  it("keeps an edited item sold out", async () => {
    const { listMenuItems } = await openMenu([{ available: false }]);
    await openScreen("MenuItemEditor", { menuItemId: "item-1" });
    await fireEventAsync.changeText(screen.getByDisplayValue("7.50"), "8");

    await pressButton("Save");

    expect(await listMenuItems()).toMatchObject([{ id: "item-1", priceMinor: 800, available: false }]);
  });

  it("deletes an item after a confirmation", async () => {
    const { listMenuItems } = await openMenu([{}]);
    await openScreen("MenuItemEditor", { menuItemId: "item-1" });
    await pressButton("Delete item");

    await pressButton("Delete");

    expect(await listMenuItems()).toEqual([]);
  });
});
