import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors } from "@/constants/colors";
import { radii, sizes, spacing } from "@/constants/layout";

import { AppText } from "./AppText";
import { CountBadge } from "./CountBadge";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<Value extends string> {
  options: { value: Value; label: string; badgeCount?: number }[];
  selectedValue: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  selectedValue,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="tablist" style={styles.track}>
      {options.map(({ value, label, badgeCount = 0 }) => (
        <Touchable
          key={value}
          role="tab"
          aria-selected={value === selectedValue}
          aria-label={badgeCount > 0 ? `${label}, ${badgeCount} new` : label}
          onPress={() => onChange(value)}
          style={[styles.segment, value === selectedValue && styles.selectedSegment]}
        >
          <AppText
            variant="chip"
            color={value === selectedValue ? "text" : "textMuted"}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.label}
          >
            {label}
          </AppText>
          <CountBadge count={badgeCount} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", padding: spacing.xs, borderRadius: radii.full, backgroundColor: colors.surface },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
  },
  selectedSegment: { backgroundColor: colors.surfaceAccent },
  label: { flexShrink: 1 },
});
