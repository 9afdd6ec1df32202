import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Column } from "@/components/Column";
import { Icon, type IconName } from "@/components/Icon";
import { IconTile } from "@/components/IconTile";
import { Touchable } from "@/components/Touchable";
import { colors } from "@/constants/colors";
import { radii, sizes, spacing } from "@/constants/layout";
import { playSelectionHaptic } from "@/services/haptics";

const INDICATOR_ICONS = {
  radio: { selected: "checkmark-circle", unselected: "ellipse-outline" },
  checkbox: { selected: "checkbox", unselected: "square-outline" },
} as const;

interface OptionCardProps {
  role: "radio" | "checkbox";
  label: string;
  description?: string;
  icon?: IconName;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionCard({ role, label, description, icon, isSelected, onPress }: OptionCardProps): ReactElement {
  const indicatorIcon = INDICATOR_ICONS[role][isSelected ? "selected" : "unselected"];

  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={handlePress}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      {icon && <IconTile icon={icon} />}
      <Column isFlexible>
        <AppText variant="subheading">{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        )}
      </Column>
      <Icon name={indicatorIcon} color={isSelected ? "accent" : "border"} size={sizes.iconLarge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.screen,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.accent, backgroundColor: colors.surfaceAccent },
});
