import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Column } from "@/components/Column";
import { Row } from "@/components/Row";
import { spacing } from "@/constants/layout";
import type { MenuItem } from "@/domain/models/order";
import { formatPrice } from "@/domain/money";

interface PaperMenuItemProps extends PropsWithChildren {
  menuItem: MenuItem;
}

/** `children` are the controls for ordering the item. Without them, the price moves to the trailing edge. */
export function PaperMenuItem({ menuItem, children }: PaperMenuItemProps): ReactElement {
  const { name, description, priceMinor, currency, available } = menuItem;
  const color = available ? "textInverse" : "textInverseMuted";
  const hasControls = available && children !== undefined;
  const price = (
    <AppText variant="bodyStrong" color={color}>
      {available ? formatPrice(priceMinor, currency) : "Sold out"}
    </AppText>
  );

  return (
    <Row gap="md" style={styles.row}>
      <Column isFlexible>
        <AppText variant="subheading" color={color} style={!available && styles.soldOutName}>
          {name}
        </AppText>
        {description !== "" && (
          <AppText variant="caption" color="textInverseMuted">
            {description}
          </AppText>
        )}
        {hasControls && price}
      </Column>
      {hasControls ? children : price}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  soldOutName: { textDecorationLine: "line-through" },
});
