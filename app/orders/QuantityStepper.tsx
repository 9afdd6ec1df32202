import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { colors } from "@/constants/colors";
import { radii, spacing } from "@/constants/layout";
import { playSelectionHaptic } from "@/services/haptics";

interface QuantityStepperProps {
  itemName: string;
  quantity: number;
  maxQuantity: number;
  onChange: (quantity: number) => void;
  isDisabled: boolean;
}

export function QuantityStepper({
  itemName,
  quantity,
  maxQuantity,
  onChange,
  isDisabled,
}: QuantityStepperProps): ReactElement {
  const isInCart = quantity > 0;

  function changeQuantity(delta: number): void {
    playSelectionHaptic();
    onChange(quantity + delta);
  }

  return (
    <View style={[styles.stepper, isInCart && styles.filled]}>
      {isInCart && (
        <>
          <IconButton
            icon="remove"
            label={`Remove ${itemName}`}
            onPress={() => changeQuantity(-1)}
            isDisabled={isDisabled}
          />
          <AppText variant="button" align="center" aria-live="polite" style={styles.quantity}>
            {quantity}
          </AppText>
        </>
      )}
      <IconButton
        icon="add"
        label={`Add ${itemName}`}
        color={isInCart ? "text" : "textInverse"}
        onPress={() => changeQuantity(1)}
        isDisabled={isDisabled || quantity >= maxQuantity}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.surfaceRaised,
  },
  filled: { backgroundColor: colors.surfaceRaised },
  quantity: { minWidth: spacing.screen, marginHorizontal: -spacing.xs },
});
