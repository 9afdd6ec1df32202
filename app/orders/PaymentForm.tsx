import { type ReactElement, useState } from "react";

import { Column } from "@/components/Column";
import { FooterAction } from "@/components/FooterAction";
import { Notice } from "@/components/Notice";
import { Section } from "@/components/Section";
import type { PaymentMethod } from "@/domain/models/order";
import { formatPrice } from "@/domain/money";
import { calculateTotalMinor } from "@/domain/orders";

import { PaymentMethodOption } from "./PaymentMethodOption";
import type { Checkout } from "./useCheckout";

interface PaymentFormProps {
  checkout: Checkout;
  paymentMethods: PaymentMethod[];
  currency: string;
}

export function PaymentForm({ checkout, paymentMethods, currency }: PaymentFormProps): ReactElement {
  const [chosenMethodId, setChosenMethodId] = useState<string | null>(null);
  const selectedMethod = paymentMethods.find(({ id }) => id === chosenMethodId) ?? paymentMethods[0];

  function chooseMethod(methodId: string): void {
    checkout.clearError();
    setChosenMethodId(methodId);
  }

  if (selectedMethod === undefined) {
    return <Notice icon="card-outline" message="You have no way to pay in the app. Please order with the staff." />;
  }
  return (
    <>
      <Section title="Pay with">
        <Column gap="sm" role="radiogroup" aria-label="Pay with">
          {paymentMethods.map(({ id, label }) => (
            <PaymentMethodOption
              key={id}
              label={label}
              isSelected={id === selectedMethod.id}
              isDisabled={checkout.isPending}
              onPress={() => chooseMethod(id)}
            />
          ))}
        </Column>
      </Section>
      <Column gap="sm">
        <FooterAction
          label={`Pay ${formatPrice(calculateTotalMinor(checkout.items), currency)}`}
          icon="lock-closed"
          offlineHint="You need a connection to pay."
          onPress={() => checkout.payOrder(selectedMethod.id)}
          isPending={checkout.isPending}
          error={checkout.error}
        />
      </Column>
    </>
  );
}
