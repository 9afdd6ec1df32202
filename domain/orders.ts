import { getCompletionTime } from "./dateRules";
import type { MenuItem, OrderItem } from "./models/order";
import type { PlannedDate } from "./models/plannedDate";
import type { EpochMs } from "./time";

type OrderLine = Pick<OrderItem, "menuItemId" | "qty">;

/** Ordering closes when the date completes, even if `processDeadlines` has not recorded the completion yet. */
export function isOrderingOpen(plannedDate: PlannedDate, nowMs: EpochMs): boolean {
  return plannedDate.status === "checkedIn" && nowMs < getCompletionTime(plannedDate);
}

/**
 * Copies the current name and price from `menuItems` into each line. Omits a line whose item is deleted, sold out or
 * priced in a currency other than `currency`.
 */
export function priceOrderLines(lines: OrderLine[], menuItems: MenuItem[], currency: string): OrderItem[] {
  return lines.flatMap(({ menuItemId, qty }) => {
    const menuItem = menuItems.find(({ id }) => id === menuItemId);
    const isOrderable = menuItem !== undefined && menuItem.available && menuItem.currency === currency;
    return isOrderable ? [{ menuItemId, qty, name: menuItem.name, priceMinor: menuItem.priceMinor }] : [];
  });
}

export function calculateTotalMinor(items: OrderItem[]): number {
  return items.reduce((totalMinor, { qty, priceMinor }) => totalMinor + qty * priceMinor, 0);
}

export function countItems(lines: OrderLine[]): number {
  return lines.reduce((itemCount, { qty }) => itemCount + qty, 0);
}

export function hasSameLines(leftLines: OrderLine[], rightLines: OrderLine[]): boolean {
  const serializeLines = (lines: OrderLine[]): string =>
    lines
      .map(({ menuItemId, qty }) => `${menuItemId}:${qty}`)
      .sort()
      .join();
  return serializeLines(leftLines) === serializeLines(rightLines);
}
