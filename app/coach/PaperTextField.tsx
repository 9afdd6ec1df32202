import type { ReactElement } from "react";
import { Controller } from "react-hook-form";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { AppText } from "@/components/AppText";
import { colors } from "@/constants/colors";
import type { ArticleContent } from "@/domain/models/coach";
import { MAX_LENGTHS } from "@/domain/partnerSchemas";

interface PaperTextFieldProps extends TextInputProps {
  name: "title" | "body";
  label: string;
}

/** A borderless field of the article form, on the paper surface. */
export function PaperTextField({ name, label, style, ...inputProps }: PaperTextFieldProps): ReactElement {
  return (
    <Controller<ArticleContent>
      name={name}
      render={({ field, fieldState: { error } }) => (
        <>
          <AppText variant="overline" color="accentInverse" aria-hidden>
            {label}
          </AppText>
          {error && (
            <AppText variant="captionStrong" color="dangerInverse" role="alert">
              {error.message}
            </AppText>
          )}
          <TextInput
            {...inputProps}
            ref={field.ref}
            aria-label={label}
            value={field.value}
            onChangeText={field.onChange}
            maxLength={MAX_LENGTHS[name]}
            multiline
            scrollEnabled={false}
            keyboardAppearance="dark"
            placeholderTextColor={colors.textInverseMuted}
            cursorColor={colors.accentInverse}
            style={[styles.input, style]}
          />
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  input: { padding: 0, color: colors.textInverse, textAlignVertical: "top" },
});
