import type { ReactElement } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";

import { type ColorName, colors } from "@/constants/colors";
import { radii, sizes, spacing } from "@/constants/layout";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

type ButtonVariant = "primary" | "secondary" | "danger" | "text";

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shown at the trailing edge, such as a price. */
  detail?: string;
  /** Replaces `label` for screen readers, where a list repeats the same label. */
  accessibilityLabel?: string;
  isPending?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: "textInverse",
  secondary: "text",
  danger: "textInverse",
  text: "accent",
};

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  detail,
  accessibilityLabel,
  isPending = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const labelColor = isDisabled ? "textMuted" : LABEL_COLORS[variant];

  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isPending}
      aria-busy={isPending}
      aria-label={accessibilityLabel}
      style={[styles.button, styles[variant], isDisabled && variant !== "text" && styles.disabled, style]}
    >
      {isPending && <ActivityIndicator color={colors[labelColor]} aria-hidden />}
      {icon && !isPending && <Icon name={icon} color={labelColor} />}
      <AppText variant="button" color={labelColor} style={detail === undefined ? styles.label : styles.leadingLabel}>
        {label}
      </AppText>
      {detail !== undefined && (
        <AppText variant="button" color={labelColor}>
          {detail}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { borderWidth: 1, borderColor: colors.border },
  danger: { backgroundColor: colors.danger },
  text: { minHeight: sizes.touchTarget },
  disabled: { backgroundColor: colors.surfaceRaised, borderColor: colors.surfaceRaised },
  label: { flexShrink: 1, textAlign: "center" },
  leadingLabel: { flex: 1 },
});
