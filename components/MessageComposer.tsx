import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, TextInput, View } from "react-native";

import { colors } from "@/constants/colors";
import { radii, sizes, spacing } from "@/constants/layout";
import { MAX_FONT_SCALE, typography } from "@/constants/typography";

import { FieldError } from "./FieldError";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface MessageComposerProps {
  value: string;
  onChangeText: (text: string) => void;
  onSend: () => void;
  /** Also the field's accessible name. */
  placeholder: string;
  /** Why the text cannot be sent. Disables the send button. */
  errorMessage?: string;
  isPending?: boolean;
  isSendDisabled?: boolean;
}

export function MessageComposer({
  value,
  onChangeText,
  onSend,
  placeholder,
  errorMessage,
  isPending = false,
  isSendDisabled = false,
}: MessageComposerProps): ReactElement {
  const canSend = value.trim() !== "" && errorMessage === undefined && !isPending && !isSendDisabled;

  return (
    <>
      <FieldError message={errorMessage} />
      <View style={styles.row}>
        <View style={styles.field}>
          <TextInput
            value={value}
            onChangeText={onChangeText}
            aria-label={placeholder}
            placeholder={placeholder}
            placeholderTextColor={colors.textMuted}
            selectionColor={colors.accent}
            keyboardAppearance="dark"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            multiline
            style={styles.input}
          />
        </View>
        <Touchable
          aria-label="Send"
          disabled={!canSend}
          onPress={onSend}
          style={[styles.sendButton, canSend && styles.enabledSendButton]}
        >
          {isPending ? (
            <ActivityIndicator color={colors.primary} aria-hidden />
          ) : (
            <Icon name="arrow-up" color={canSend ? "textInverse" : "textMuted"} size={sizes.iconLarge} />
          )}
        </Touchable>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-end", gap: spacing.md },
  // The padding is on the wrapper, so that scrolled text stays clear of the border.
  field: {
    flex: 1,
    paddingVertical: 3,
    borderRadius: sizes.button / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: {
    ...typography.input,
    minHeight: sizes.touchTarget,
    maxHeight: 124,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    color: colors.text,
  },
  sendButton: {
    width: sizes.button,
    height: sizes.button,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    backgroundColor: colors.surfaceRaised,
  },
  enabledSendButton: { backgroundColor: colors.primary },
});
