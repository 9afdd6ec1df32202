import { type ReactElement, type Ref, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { colors } from "@/constants/colors";
import { radii, sizes, spacing } from "@/constants/layout";
import { MAX_FONT_SCALE, typography } from "@/constants/typography";

import { AppText } from "./AppText";
import { Column } from "./Column";
import { FieldError } from "./FieldError";

export interface TextFieldProps extends Omit<TextInputProps, "onFocus" | "onBlur"> {
  label: string;
  hint?: string;
  errorMessage?: string;
  onBlur?: () => void;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, errorMessage, onBlur, style, ...inputProps }: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Column gap="sm">
      <AppText variant="captionStrong" color="textMuted" aria-hidden>
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.placeholder}
        selectionColor={colors.accent}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          errorMessage !== undefined && styles.invalid,
          style,
        ]}
      />
      <FieldError message={errorMessage} />
      {hint !== undefined && errorMessage === undefined && (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.input,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    color: colors.text,
  },
  multiline: { minHeight: 120, textAlignVertical: "top" },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
});
