import { useState } from "react";

import { MAX_ITEM_QUANTITY, MAX_ORDER_LINE_COUNT } from "@/domain/actions/orderActions";
import type { MenuItem, OrderItem } from "@/domain/models/order";
import { formatPrice } from "@/domain/money";
import { priceOrderLines } from "@/domain/orders";

import type { Menu } from "./useMenu";

export interface Cart {
  /** What can be ordered now, at the menu's current prices. */
  items: OrderItem[];
  /** One sentence for each line that has sold out or changed price since the member saw it. */
  changeMessages: string[];
  acceptChanges: () => void;
  getMaxQuantity: (menuItemId: string) => number;
  setQuantity: (menuItem: MenuItem, qty: number) => void;
  clearCart: () => void;
}

function describeChanges(acceptedItems: OrderItem[], currentItems: OrderItem[], currency: string): string[] {
  return acceptedItems.flatMap(({ menuItemId, name, priceMinor }) => {
    const currentItem = currentItems.find((item) => item.menuItemId === menuItemId);
    if (currentItem === undefined) {
      return [`${name} has sold out.`];
    }
    if (currentItem.priceMinor === priceMinor) {
      return [];
    }
    return [
      `${name} is now ${formatPrice(currentItem.priceMinor, currency)}, not ${formatPrice(priceMinor, currency)}.`,
    ];
  });
}

export function useCart({ venue, menuItems }: Menu): Cart {
  const [acceptedItems, setAcceptedItems] = useState<OrderItem[]>([]);
  const items = priceOrderLines(acceptedItems, menuItems, venue.currency);
  const isInCart = (menuItemId: string): boolean => acceptedItems.some((item) => item.menuItemId === menuItemId);

  function setQuantity({ id, name, priceMinor }: MenuItem, qty: number): void {
    const changedItem = { menuItemId: id, qty, name, priceMinor };
    const nextItems = isInCart(id)
      ? acceptedItems.map((item) => (item.menuItemId === id ? changedItem : item))
      : [...acceptedItems, changedItem];
    setAcceptedItems(nextItems.filter((item) => item.qty > 0));
  }

  return {
    items,
    changeMessages: describeChanges(acceptedItems, items, venue.currency),
    acceptChanges: () => setAcceptedItems(items),
    getMaxQuantity: (menuItemId) =>
      isInCart(menuItemId) || acceptedItems.length < MAX_ORDER_LINE_COUNT ? MAX_ITEM_QUANTITY : 0,
    setQuantity,
    clearCart: () => setAcceptedItems([]),
  };
}
