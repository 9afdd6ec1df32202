import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Column } from "@/components/Column";
import { Row } from "@/components/Row";
import { type ColorName, colors } from "@/constants/colors";
import { radii, spacing } from "@/constants/layout";
import type { OrderStatus } from "@/domain/models/order";

const STEPS: { status: OrderStatus; label: string }[] = [
  { status: "pending", label: "Payment" },
  { status: "paid", label: "On its way" },
  { status: "served", label: "Served" },
];

interface OrderProgressProps {
  status: OrderStatus;
  color: ColorName;
}

/** Decorative: the heading above it states the status. Renders nothing for a failed or refunded order. */
export function OrderProgress({ status, color }: OrderProgressProps): ReactElement | null {
  const currentIndex = STEPS.findIndex((step) => step.status === status);

  if (currentIndex === -1) {
    return null;
  }
  return (
    <Row aria-hidden style={styles.steps}>
      {STEPS.map(({ label }, index) => (
        <Column key={label} gap="sm" isFlexible>
          <View style={[styles.bar, { backgroundColor: colors[index <= currentIndex ? color : "divider"] }]} />
          <AppText variant="badge" color={index === currentIndex ? color : "textMuted"} align="center">
            {label}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  steps: { alignSelf: "stretch", alignItems: "flex-start", paddingTop: spacing.lg },
  bar: { height: spacing.xs, borderRadius: radii.full },
});
