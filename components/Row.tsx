import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { spacing } from "@/constants/layout";

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Lets the children continue on further lines, as a group of chips does. */
  isWrapping?: boolean;
}

/** Lays its children out horizontally, centred on the cross axis. */
export function Row({ gap = "sm", isWrapping = false, style, ...props }: RowProps): ReactElement {
  return <View {...props} style={[styles.row, isWrapping && styles.wrapping, { gap: spacing[gap] }, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  wrapping: { flexWrap: "wrap" },
});
