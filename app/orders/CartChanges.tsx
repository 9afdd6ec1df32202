import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";

import type { Cart } from "./useCart";

interface CartChangesProps {
  cart: Cart;
  onAccept: () => void;
}

/** Replaces the payment form until the member has accepted what changed in the menu. */
export function CartChanges({ cart, onAccept }: CartChangesProps): ReactElement {
  return (
    <>
      <Notice
        tone="primary"
        icon="pricetag-outline"
        title="The menu has just changed"
        message={[...cart.changeMessages, "You haven’t been charged."].join(" ")}
      />
      <Button label={cart.items.length > 0 ? "Accept the new total" : "Back to the menu"} onPress={onAccept} />
    </>
  );
}
