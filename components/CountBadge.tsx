import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors } from "@/constants/colors";
import { radii, spacing } from "@/constants/layout";

import { AppText } from "./AppText";

const MAX_DISPLAYED_COUNT = 9;

interface CountBadgeProps {
  count: number;
}

/** Renders nothing for 0. Decorative: the control that it marks includes the count in its accessible name. */
export function CountBadge({ count }: CountBadgeProps): ReactElement | null {
  if (count === 0) {
    return null;
  }
  return (
    <View style={styles.badge} aria-hidden>
      <AppText variant="tab" color="textInverse">
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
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
