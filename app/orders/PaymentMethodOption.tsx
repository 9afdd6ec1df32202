import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { colors } from "@/constants/colors";
import { radii, sizes, spacing } from "@/constants/layout";

interface PaymentMethodOptionProps {
  label: string;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function PaymentMethodOption({
  label,
  isSelected,
  isDisabled,
  onPress,
}: PaymentMethodOptionProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Icon name="card-outline" color="primary" />
      <AppText variant="chip" style={styles.label}>
        {label}
      </AppText>
      <Icon name={isSelected ? "checkmark-circle" : "ellipse-outline"} color={isSelected ? "accent" : "border"} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  label: { flex: 1 },
});
