import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { type ColorName, colors } from "@/constants/colors";
import { radii, spacing } from "@/constants/layout";

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
  trackColor?: ColorName;
}

/** Decorative: the text beside it must state the value. */
export function ProgressBar({ fraction, color = "primary", trackColor = "divider" }: ProgressBarProps): ReactElement {
  return (
    <View style={[styles.track, { backgroundColor: colors[trackColor] }]}>
      <View style={[styles.fill, { width: `${100 * fraction}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: "stretch", overflow: "hidden", borderRadius: radii.full },
  fill: { height: spacing.xs, borderRadius: radii.full },
});
