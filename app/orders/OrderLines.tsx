import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Column } from "@/components/Column";
import { DashedLine } from "@/components/DashedLine";
import { Row } from "@/components/Row";
import { spacing } from "@/constants/layout";
import type { OrderItem } from "@/domain/models/order";
import { formatPrice } from "@/domain/money";
import { calculateTotalMinor } from "@/domain/orders";

interface OrderLinesProps {
  items: OrderItem[];
  currency: string;
}

/** The lines and the total of a bill, on `surfaceInverse`. */
export function OrderLines({ items, currency }: OrderLinesProps): ReactElement {
  return (
    <Column gap="md">
      {items.map(({ menuItemId, qty, name, priceMinor }) => (
        <Row key={menuItemId} accessible style={styles.line}>
          <AppText variant="bodyStrong" color="accentInverse" style={styles.quantity}>
            {qty}×
          </AppText>
          <AppText color="textInverse" style={styles.label}>
            {name}
          </AppText>
          <AppText variant="bodyStrong" color="textInverse">
            {formatPrice(qty * priceMinor, currency)}
          </AppText>
        </Row>
      ))}
      <DashedLine />
      <Row accessible>
        <AppText variant="subheading" color="textInverse" style={styles.label}>
          Total
        </AppText>
        <AppText variant="heading" color="textInverse">
          {formatPrice(calculateTotalMinor(items), currency)}
        </AppText>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: "flex-start" },
  quantity: { minWidth: spacing.xl },
  label: { flex: 1 },
});
