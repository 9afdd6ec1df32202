import { randomUUID } from "node:crypto";

import type { ActionInput } from "@/domain/actions";
import type { MenuItem } from "@/domain/models/order";
import type { Venue } from "@/domain/models/venue";

import { buildMenuItem } from "../builders/orders";
import { APPROVED_CARD } from "../fakes/createFakePayments";
import { runAction } from "../support/runAction";
import type { TestServer } from "../support/TestServer";

type CartLine = [menuItem: MenuItem, qty: number];

/** Adds an item to the end of the venue's menu. */
export async function createMenuItem(
  server: TestServer,
  venue: Venue,
  overrides: Partial<MenuItem> = {},
): Promise<MenuItem> {
  const menuItems = server.getCollection("menuItems");
  // A menu is sorted by `createdAt`, and the fake clock does not advance between calls.
  const { count } = (await menuItems.where("venueId", "==", venue.id).count().get()).data();
  const createdAt = server.clock.getCurrentTimeMs() + count;
  const menuItem = buildMenuItem(randomUUID(), venue.id, { currency: venue.currency, createdAt, ...overrides });
  await menuItems.doc(menuItem.id).set(menuItem);
  return menuItem;
}

/** The input of a new order for `cart`, paid with the approved card. */
export function buildPayOrderInput(dateId: string, cart: CartLine[]): ActionInput<"payOrder"> {
  return {
    orderId: randomUUID(),
    dateId,
    items: cart.map(([{ id }, qty]) => ({ menuItemId: id, qty })),
    expectedTotalMinor: cart.reduce((totalMinor, [{ priceMinor }, qty]) => totalMinor + priceMinor * qty, 0),
    paymentMethodId: APPROVED_CARD.id,
  };
}

/** Pays for `cart` as `userId` during a checked-in date, and returns the order id. */
export async function placeOrder(
  server: TestServer,
  userId: string,
  dateId: string,
  cart: CartLine[],
): Promise<string> {
  const input = buildPayOrderInput(dateId, cart);
  await runAction(server, userId, "payOrder", input);
  return input.orderId;
}
