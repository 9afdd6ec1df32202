import { MAX_MENU_ITEM_COUNT } from "@/domain/menu";

import type { QuerySpec } from "../backend/Backend";

const ORDER_PAGE_SIZE = 50;

export function buildMenuItemsQuery(venueId: string): QuerySpec<"menuItems"> {
  return {
    collection: "menuItems",
    filters: [["venueId", "==", venueId]],
    orderBy: ["createdAt", "asc"],
    limit: MAX_MENU_ITEM_COUNT,
  };
}

export function buildMemberOrdersQuery(userId: string, dateId: string): QuerySpec<"orders"> {
  return {
    collection: "orders",
    filters: [
      ["userId", "==", userId],
      ["dateId", "==", dateId],
    ],
    orderBy: ["createdAt", "desc"],
    limit: ORDER_PAGE_SIZE,
  };
}

/** Oldest first, which is the order in which to serve them. */
export function buildUnservedOrdersQuery(venueId: string): QuerySpec<"orders"> {
  return {
    collection: "orders",
    filters: [
      ["venueId", "==", venueId],
      ["status", "==", "paid"],
    ],
    orderBy: ["createdAt", "asc"],
    limit: ORDER_PAGE_SIZE,
  };
}

export function buildClosedOrdersQuery(venueId: string): QuerySpec<"orders"> {
  return {
    collection: "orders",
    filters: [
      ["venueId", "==", venueId],
      ["status", "in", ["served", "refunded"]],
    ],
    orderBy: ["createdAt", "desc"],
    limit: ORDER_PAGE_SIZE,
  };
}
