import type { Tone } from "@/constants/tones";
import type { OrderItem, OrderStatus } from "@/domain/models/order";

export const ORDER_STATUS_BADGES: Record<OrderStatus, { label: string; tone: Tone }> = {
  pending: { label: "Confirming", tone: "neutral" },
  paid: { label: "On its way", tone: "primary" },
  served: { label: "Served", tone: "success" },
  failed: { label: "Not paid", tone: "danger" },
  refunded: { label: "Refunded", tone: "accent" },
};

/** "2× House red, 1× Baked camembert". */
export function formatOrderItems(items: OrderItem[]): string {
  return items.map(({ qty, name }) => `${qty}× ${name}`).join(", ");
}
