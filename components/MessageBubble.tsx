import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors } from "@/constants/colors";
import { radii, sizes, spacing } from "@/constants/layout";

import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

interface MessageBubbleProps {
  /** Shown as plain text. */
  text: string;
  /** `outgoing` is the user's own message, on the trailing side. */
  variant: "outgoing" | "incoming" | "companion";
  /** Dims a message that the server has not stored. */
  isPending?: boolean;
  /** Draws only an outline, for the note that replaces an unsent message. */
  isUnsent?: boolean;
  numberOfLines?: number;
  /** Replaces `text` for screen readers, which cannot tell the author from the side. */
  accessibilityLabel?: string;
  /** Called for a tap and for a long press. */
  onPress?: () => void;
}

export function MessageBubble({
  text,
  variant,
  isPending = false,
  isUnsent = false,
  numberOfLines,
  accessibilityLabel,
  onPress,
}: MessageBubbleProps): ReactElement {
  const style = [styles.bubble, styles[variant], isPending && styles.pending, isUnsent && styles.unsent];
  const textColor = variant === "outgoing" ? "textInverse" : "text";
  const content = (
    <AppText
      variant={variant === "companion" ? "companion" : "body"}
      color={isUnsent ? "textMuted" : textColor}
      numberOfLines={numberOfLines}
    >
      {text}
    </AppText>
  );

  if (onPress === undefined) {
    return (
      <View accessible role="group" aria-label={accessibilityLabel} style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} onLongPress={onPress} style={style}>
      {content}
    </Touchable>
  );
}

const leadingBubble = {
  alignSelf: "flex-start",
  borderBottomLeftRadius: radii.small,
  backgroundColor: colors.surfaceRaised,
} as const;

const styles = StyleSheet.create({
  bubble: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    maxWidth: "84%",
    justifyContent: "center",
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  outgoing: { alignSelf: "flex-end", borderBottomRightRadius: radii.small, backgroundColor: colors.surfaceInverse },
  incoming: leadingBubble,
  companion: { ...leadingBubble, borderColor: colors.primaryOutline },
  pending: { opacity: 0.75 },
  unsent: { borderStyle: "dashed", borderColor: colors.border, backgroundColor: colors.transparent },
});
