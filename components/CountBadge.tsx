import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors } from "@/constants/colors";
import { radii, spacing } from "@/constants/layout";

import { AppText } from "./AppText";

const DEFAULT_MAX_COUNT = 9;
// A larger badge would hide the icon that it marks.
const MAX_FONT_SCALE = 1.3;

interface CountBadgeProps {
  count: number;
  maxCount?: number;
}

export function formatBadgeCount(count: number, maxCount = DEFAULT_MAX_COUNT): string {
  return count > maxCount ? `${maxCount}+` : String(count);
}

/** Renders nothing for 0. Decorative: the control that it marks includes the count in its accessible name. */
export function CountBadge({ count, maxCount }: CountBadgeProps): ReactElement | null {
  if (count === 0) {
    return null;
  }
  return (
    <View style={styles.badge} aria-hidden>
      <AppText variant="tab" color="textInverse" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatBadgeCount(count, maxCount)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    minHeight: 18,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
});
