import { randomUUID } from "expo-crypto";
import { useEffect, useEffectEvent, useRef } from "react";

import { useAdapters } from "@/contexts/AdaptersContext";
import type { ActionError } from "@/domain/ActionError";
import type { Order, OrderItem } from "@/domain/models/order";
import { calculateTotalMinor } from "@/domain/orders";
import { type TaskState, useAsyncTask } from "@/hooks/useAsyncTask";
import { callAction } from "@/services/backend/callAction";

interface CheckoutOptions {
  dateId: string;
  /** The member's orders for the date. */
  orders: Order[];
  cartItems: OrderItem[];
  onOrderPlaced: (orderId: string) => void;
}

export interface Checkout extends TaskState {
  /** What `payOrder` pays for: the items of the pending order if there is one, and otherwise the cart. */
  items: OrderItem[];
  hasPendingOrder: boolean;
  payOrder: (paymentMethodId: string) => void;
}

/** Pays with one order id until that order is known to have succeeded or failed, so a retry cannot charge twice. */
export function useCheckout({ dateId, orders, cartItems, onOrderPlaced }: CheckoutOptions): Checkout {
  const { backend } = useAdapters();
  const { runTask, ...taskState } = useAsyncTask();
  const unresolvedOrderIdRef = useRef<string | null>(null);
  const pendingOrder = orders.find(({ status }) => status === "pending");
  const items = pendingOrder?.items ?? cartItems;

  async function sendPayment(paymentMethodId: string): Promise<string> {
    const orderId = pendingOrder?.id ?? unresolvedOrderIdRef.current ?? randomUUID();
    unresolvedOrderIdRef.current = orderId;
    await callAction(backend, "payOrder", {
      orderId,
      dateId,
      items: items.map(({ menuItemId, qty }) => ({ menuItemId, qty })),
      expectedTotalMinor: calculateTotalMinor(items),
      paymentMethodId,
    });
    return orderId;
  }

  function handleSuccess(orderId: string): void {
    unresolvedOrderIdRef.current = null;
    onOrderPlaced(orderId);
  }

  function handleError({ reason }: ActionError): void {
    if (reason === "paymentFailed") {
      unresolvedOrderIdRef.current = null;
    }
  }

  // If the response is lost, the orders listener delivers the outcome.
  const resolveOrder = useEffectEvent(({ id, status }: Order) => {
    if (status === "failed") {
      unresolvedOrderIdRef.current = null;
    } else if (status !== "pending") {
      handleSuccess(id);
    }
  });
  useEffect(() => {
    const unresolvedOrder = orders.find(({ id }) => id === unresolvedOrderIdRef.current);
    if (unresolvedOrder !== undefined && !taskState.isPending) {
      resolveOrder(unresolvedOrder);
    }
  }, [orders, taskState.isPending]);

  return {
    ...taskState,
    items,
    hasPendingOrder: pendingOrder !== undefined,
    payOrder: (paymentMethodId) =>
      runTask(() => sendPayment(paymentMethodId), { onSuccess: handleSuccess, onError: handleError }),
  };
}
