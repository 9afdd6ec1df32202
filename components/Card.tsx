import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { colors } from "@/constants/colors";
import { radii, spacing } from "@/constants/layout";

interface CardProps extends ViewProps {
  /** `highlighted` marks the card that needs attention or is selected; `inverse` is the light paper surface. */
  variant?: "default" | "highlighted" | "inverse";
}

export function Card({ variant = "default", style, ...props }: CardProps): ReactElement {
  return <View {...props} style={[styles.card, styles[variant], style]} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card, borderWidth: 1 },
  default: { backgroundColor: colors.surface, borderColor: colors.divider },
  highlighted: { backgroundColor: colors.surface, borderColor: colors.primary },
  inverse: { backgroundColor: colors.surfaceInverse, borderColor: colors.surfaceInverse, padding: spacing.screen },
});
