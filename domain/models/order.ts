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

export type OrderStatus = "pending" | "paid" | "served" | "failed" | "refunded";

/** `orders/{orderId}`. The app generates the id, which is also the idempotency key of the charge. */
export interface Order {
  id: string;
  dateId: string;
  userId: string;
  venueId: string;
  tableName: string;
  items: OrderItem[];
  totalMinor: number;
  currency: string;
  status: OrderStatus;
  createdAt: EpochMs;
  /** When `processDeadlines` reconciles the order with `Payments`. On a refunded order, set until the refund is made. */
  reconcileAt: EpochMs | null;
}

/** A means of payment that the payment vendor stores. Its number never reaches the app or the server. */
export interface PaymentMethod {
  id: string;
  /** Such as "Visa ending 4242". */
  label: string;
}
