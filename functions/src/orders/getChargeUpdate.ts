import type { Order } from "../../../domain/models/order";
import { DAY_MS, type EpochMs, HOUR_MS, MINUTE_MS } from "../../../domain/time";
import type { ChargeStatus } from "../adapters/Payments";

/** Longer than a call to the vendor can take, so that the job does not race `payOrder`. */
export const MIN_RECONCILE_DELAY_MS = MINUTE_MS;

const MAX_RECONCILE_DELAY_MS = HOUR_MS;

/** How long after an order's creation a charge request that timed out is assumed able to reach the vendor. */
const LATE_CHARGE_WINDOW_MS = DAY_MS;

interface ChargeOutcome {
  /** Null if the vendor has no charge for the order. */
  chargeStatus: ChargeStatus | null;
  isOrderingOpen: boolean;
  nowMs: EpochMs;
}

/** The delay equals the order's age, so it doubles with each attempt. */
function getNextReconcileAt(order: Order, nowMs: EpochMs): EpochMs {
  return nowMs + Math.min(Math.max(nowMs - order.createdAt, MIN_RECONCILE_DELAY_MS), MAX_RECONCILE_DELAY_MS);
}

/** Returns the next state of a pending or failed `order`. `refunded` with a `reconcileAt` means that a refund is due. */
export function getChargeUpdate(
  order: Order,
  { chargeStatus, isOrderingOpen, nowMs }: ChargeOutcome,
): Pick<Order, "status" | "reconcileAt"> {
  switch (chargeStatus) {
    case "succeeded":
      return order.status === "pending" && isOrderingOpen
        ? { status: "paid", reconcileAt: null }
        : { status: "refunded", reconcileAt: nowMs + MIN_RECONCILE_DELAY_MS };
    case "processing":
      return { status: order.status, reconcileAt: getNextReconcileAt(order, nowMs) };
    case "declined":
      return { status: "failed", reconcileAt: null };
    case "refunded":
      return { status: "refunded", reconcileAt: null };
    case null: {
      const canChargeArrive = nowMs < order.createdAt + LATE_CHARGE_WINDOW_MS;
      return { status: "failed", reconcileAt: canChargeArrive ? getNextReconcileAt(order, nowMs) : null };
    }
  }
}
