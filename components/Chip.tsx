import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { colors } from "@/constants/colors";
import { radii, sizes, spacing } from "@/constants/layout";
import { playSelectionHaptic } from "@/services/haptics";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `checkbox` for one of several choices, `radio` for a single choice, `button` for a shortcut. */
  role?: "checkbox" | "radio" | "button";
  icon?: IconName;
  accessibilityLabel?: string;
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function Chip({
  label,
  onPress,
  role = "button",
  icon,
  accessibilityLabel,
  isSelected = false,
  isDisabled = false,
}: ChipProps): ReactElement {
  const labelColor = isSelected ? "textInverse" : "text";
  const iconName = isSelected ? "checkmark" : icon;

  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-checked={role === "button" ? undefined : isSelected}
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={handlePress}
      style={[styles.chip, isSelected && styles.selected, isDisabled && styles.disabled]}
    >
      {iconName && <Icon name={iconName} color={labelColor} size={sizes.iconSmall} />}
      <AppText variant="chip" color={labelColor} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
});
