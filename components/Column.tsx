import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { spacing } from "@/constants/layout";

interface ColumnProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the space that its siblings leave. */
  isFlexible?: boolean;
}

/** Lays its children out vertically. */
export function Column({ gap, isFlexible = false, style, ...props }: ColumnProps): ReactElement {
  return <View {...props} style={[isFlexible && styles.flexible, gap && { gap: spacing[gap] }, style]} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
});
