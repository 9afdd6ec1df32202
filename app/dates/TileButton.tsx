import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { colors } from "@/constants/colors";
import { radii, spacing } from "@/constants/layout";
import { playSelectionHaptic } from "@/services/haptics";

interface TileButtonProps {
  label: string;
  icon: IconName;
  accessibilityLabel?: string;
  /** Makes the tile a checkbox. */
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** An icon above a label. The tiles of a row share its width equally. */
export function TileButton({
  label,
  icon,
  accessibilityLabel,
  isSelected,
  isDisabled,
  onPress,
}: TileButtonProps): ReactElement {
  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      role={isSelected === undefined ? "button" : "checkbox"}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={handlePress}
      style={[styles.tile, isSelected && styles.selected, isDisabled && styles.disabled]}
    >
      <Icon name={isSelected ? "checkmark" : icon} color={isSelected ? "textInverse" : "primary"} />
      <AppText variant="captionStrong" color={isSelected ? "textInverse" : "text"} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignSelf: "stretch",
    alignItems: "center",
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  disabled: { opacity: 0.35 },
});
