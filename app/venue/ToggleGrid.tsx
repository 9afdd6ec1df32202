import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Touchable } from "@/components/Touchable";
import { colors } from "@/constants/colors";
import { radii, sizes } from "@/constants/layout";
import { playSelectionHaptic } from "@/services/haptics";

// The gap between tiles is padding inside each touch target, so that seven targets fit across a phone.
const TILE_INSET = 2;

interface ToggleGridProps<Value> {
  options: { value: Value; label: string; accessibilityLabel?: string; isDisabled?: boolean }[];
  selectedValues: Value[];
  columnCount: number;
  role?: "checkbox" | "radio";
  onToggle: (value: Value) => void;
}

/** Options as tiles of equal width. */
export function ToggleGrid<Value extends string | number>({
  options,
  selectedValues,
  columnCount,
  role = "checkbox",
  onToggle,
}: ToggleGridProps<Value>): ReactElement {
  function handlePress(value: Value): void {
    playSelectionHaptic();
    onToggle(value);
  }

  return (
    <View style={styles.grid}>
      {options.map(({ value, label, accessibilityLabel, isDisabled }) => {
        const isSelected = selectedValues.includes(value);
        return (
          <Touchable
            key={value}
            role={role}
            aria-checked={isSelected}
            aria-label={accessibilityLabel}
            disabled={isDisabled}
            onPress={() => handlePress(value)}
            style={[styles.cell, { flexBasis: `${Math.floor(100 / columnCount) - 1}%` }]}
          >
            <View style={[styles.tile, isSelected && styles.selected, isDisabled && styles.disabled]}>
              <AppText
                variant="captionStrong"
                color={isSelected ? "textInverse" : "text"}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -TILE_INSET },
  cell: { flexGrow: 1, padding: TILE_INSET },
  tile: {
    minHeight: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  disabled: { opacity: 0.3 },
});
