import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { Card } from "@/components/Card";
import { FooterAction } from "@/components/FooterAction";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { UnsavedChangesGuard } from "@/components/UnsavedChangesGuard";
import { ERROR_MESSAGES } from "@/constants/errorMessages";
import { getCompletionTime } from "@/domain/dateRules";
import { formatTime } from "@/domain/formatTime";
import type { MenuItem, Order } from "@/domain/models/order";
import type { PlannedDate } from "@/domain/models/plannedDate";
import { formatPrice } from "@/domain/money";
import { calculateTotalMinor, countItems } from "@/domain/orders";
import { getQueryData } from "@/hooks/getQueryData";
import { useActionQuery } from "@/hooks/useActionQuery";
import { playSuccessHaptic } from "@/services/haptics";

import { CheckoutSheet } from "./CheckoutSheet";
import { MemberOrderList } from "./MemberOrderList";
import { PaperHeader } from "./PaperHeader";
import { PaperMenuSections } from "./PaperMenuSections";
import { QuantityStepper } from "./QuantityStepper";
import { useCart } from "./useCart";
import { useCheckout } from "./useCheckout";
import type { Menu } from "./useMenu";

interface OpenTableMenuProps {
  plannedDate: PlannedDate;
  orders: Order[];
  menu: Menu;
}

export function OpenTableMenu({ plannedDate, orders, menu }: OpenTableMenuProps): ReactElement {
  const navigation = useNavigation();
  const [isCheckoutOpen, setIsCheckoutOpen] = useState(false);
  const methodsQuery = useActionQuery("listPaymentMethods", {});
  const cart = useCart(menu);
  const checkout = useCheckout({ dateId: plannedDate.id, orders, cartItems: cart.items, onOrderPlaced: openReceipt });

  const { name, currency, timeZone } = menu.venue;
  const isPaymentAvailable = getQueryData(methodsQuery)?.paymentMethods !== null;
  const itemCount = countItems(checkout.items);
  const reviewLabel = itemCount === 1 ? "Review 1 item" : `Review ${itemCount} items`;

  function openReceipt(orderId: string): void {
    playSuccessHaptic();
    setIsCheckoutOpen(false);
    cart.clearCart();
    navigation.navigate("OrderReceipt", { dateId: plannedDate.id, orderId });
  }

  function openCheckout(): void {
    checkout.clearError();
    setIsCheckoutOpen(true);
  }

  function renderStepper(menuItem: MenuItem): ReactElement {
    return (
      <QuantityStepper
        itemName={menuItem.name}
        quantity={checkout.items.find(({ menuItemId }) => menuItemId === menuItem.id)?.qty ?? 0}
        maxQuantity={cart.getMaxQuantity(menuItem.id)}
        onChange={(quantity) => cart.setQuantity(menuItem, quantity)}
        isDisabled={checkout.hasPendingOrder || checkout.isPending}
      />
    );
  }

  const footer = itemCount > 0 && isPaymentAvailable && (
    <FooterAction
      label={checkout.hasPendingOrder ? "Finish paying" : reviewLabel}
      detail={formatPrice(calculateTotalMinor(checkout.items), currency)}
      hint={checkout.hasPendingOrder ? "We’re still confirming this payment." : undefined}
      offlineHint="You need a connection to pay."
      onPress={openCheckout}
    />
  );

  return (
    <Screen title="Order at your table" footer={footer}>
      {!isPaymentAvailable && <Notice icon="card-outline" message={ERROR_MESSAGES.paymentsUnavailable} />}
      <MemberOrderList
        title="Coming to your table"
        orders={orders.filter(({ status }) => status === "paid")}
        timeZone={timeZone}
      />
      <Card variant="inverse">
        <PaperHeader
          title={name}
          caption={`${plannedDate.tableName} · Order until ${formatTime(getCompletionTime(plannedDate), timeZone)}`}
        />
        <PaperMenuSections menu={menu} renderControls={isPaymentAvailable ? renderStepper : undefined} />
      </Card>
      <MemberOrderList
        title="Earlier orders"
        orders={orders.filter(({ status }) => status !== "paid")}
        timeZone={timeZone}
      />
      <CheckoutSheet
        isOpen={isCheckoutOpen && (itemCount > 0 || cart.changeMessages.length > 0)}
        onClose={() => setIsCheckoutOpen(false)}
        cart={cart}
        checkout={checkout}
        methodsQuery={methodsQuery}
        currency={currency}
      />
      <UnsavedChangesGuard hasUnsavedChanges={cart.items.length > 0 && !checkout.hasPendingOrder} />
    </Screen>
  );
}
