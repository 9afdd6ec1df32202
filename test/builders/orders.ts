import type { MenuItem, Order } from "@/domain/models/order";

import { START_TIME_MS } from "../support/startTime";

/** An available house red at £7.50 unless `overrides` say otherwise. */
export function buildMenuItem(id: string, venueId: string, overrides: Partial<MenuItem> = {}): MenuItem {
  return {
    id,
    venueId,
    section: "By the glass",
    name: "House red",
    description: "Soft, with plum and pepper",
    priceMinor: 750,
    currency: "GBP",
    available: true,
    createdAt: START_TIME_MS,
    ...overrides,
  };
}

/** A paid order of two house reds unless `fields` say otherwise. */
export function buildOrder(fields: Pick<Order, "id" | "userId" | "venueId"> & Partial<Order>): Order {
  return {
    dateId: "date-1",
    tableName: "Window",
    items: [{ menuItemId: "house-red", qty: 2, name: "House red", priceMinor: 750 }],
    totalMinor: 1500,
    currency: "GBP",
    status: "paid",
    createdAt: START_TIME_MS,
    reconcileAt: null,
    ...fields,
  };
}
