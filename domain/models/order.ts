import type { EpochMs } from "../time";

/** `menuItems/{menuItemId}`, written by the venue's owner. */
export interface MenuItem {
  id: string;
  venueId: string;
  section: string;
  name: string;
  description: string;
  priceMinor: number;
  currency: string;
  available: boolean;
  createdAt: EpochMs;
}

/** The name and the unit price are copied from the menu when the order is placed. */
export interface OrderItem {
  menuItemId: string;
  qty: number;
  name: string;
  priceMinor: number;
}

/** `orders/{orderId}` */
export interface Order {
  id: string;
  dateId: string;
  userId: string;
  venueId: string;
  tableName: string;
  items: OrderItem[];
  totalMinor: number;
  currency: string;
  status: "pending" | "paid" | "served" | "failed" | "refunded";
  createdAt: EpochMs;
  /** When `processDeadlines` reconciles the order with `Payments`. */
  reconcileAt: EpochMs | null;
}
