import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors } from "@/constants/colors";
import { radii, spacing } from "@/constants/layout";
import { type Tone, TONE_COLORS } from "@/constants/tones";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

const ICON_SIZE = 14;

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Set on `surfaceInverse`. */
  isInverse?: boolean;
}

export function Badge({ label, tone = "neutral", icon, isInverse = false }: BadgeProps): ReactElement {
  const { foreground, background, inverse } = TONE_COLORS[tone];
  const labelColor = isInverse ? "text" : foreground;

  return (
    <View style={[styles.badge, { backgroundColor: colors[isInverse ? inverse : background] }]}>
      {icon && <Icon name={icon} color={labelColor} size={ICON_SIZE} />}
      <AppText variant="badge" color={labelColor}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 28,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
  },
});
