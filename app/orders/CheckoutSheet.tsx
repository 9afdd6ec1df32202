import type { ReactElement } from "react";

import { Card } from "@/components/Card";
import { FooterAction } from "@/components/FooterAction";
import { ListSkeleton } from "@/components/ListSkeleton";
import { Sheet } from "@/components/Sheet";
import type { ActionOutput } from "@/domain/actions";
import type { QueryState } from "@/hooks/useCachedSource";

import { CartChanges } from "./CartChanges";
import { OrderLines } from "./OrderLines";
import { PaymentForm } from "./PaymentForm";
import type { Cart } from "./useCart";
import type { Checkout } from "./useCheckout";

interface CheckoutSheetProps {
  isOpen: boolean;
  onClose: () => void;
  cart: Cart;
  checkout: Checkout;
  methodsQuery: QueryState<ActionOutput<"listPaymentMethods">>;
  currency: string;
}

export function CheckoutSheet({
  isOpen,
  onClose,
  cart,
  checkout,
  methodsQuery,
  currency,
}: CheckoutSheetProps): ReactElement {
  // A payment that has started keeps the prices that the member accepted.
  const hasChanges = cart.changeMessages.length > 0 && !checkout.hasPendingOrder && !checkout.isPending;

  function acceptChanges(): void {
    checkout.clearError();
    cart.acceptChanges();
    if (cart.items.length === 0) {
      onClose();
    }
  }

  function renderPayment(): ReactElement {
    switch (methodsQuery.status) {
      case "loading":
        return <ListSkeleton rowCount={1} />;
      case "error":
        return (
          <FooterAction
            label="Load my cards"
            offlineHint="You need a connection to pay."
            error={methodsQuery.error}
            onPress={methodsQuery.retryQuery}
          />
        );
      case "ready":
        return (
          <PaymentForm
            checkout={checkout}
            paymentMethods={methodsQuery.data.paymentMethods ?? []}
            currency={currency}
          />
        );
    }
  }

  return (
    <Sheet
      isOpen={isOpen}
      isPending={checkout.isPending}
      onClose={onClose}
      title="Your order"
      message="You each pay for your own."
    >
      {checkout.items.length > 0 && (
        <Card variant="inverse">
          <OrderLines items={checkout.items} currency={currency} />
        </Card>
      )}
      {hasChanges ? <CartChanges cart={cart} onAccept={acceptChanges} /> : renderPayment()}
    </Sheet>
  );
}
