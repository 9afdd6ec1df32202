import type { ReactElement } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Column } from "@/components/Column";
import { FieldError } from "@/components/FieldError";
import { Row } from "@/components/Row";
import { colors } from "@/constants/colors";
import { radii } from "@/constants/layout";
import { normalizeSignInCode, SIGN_IN_CODE_LENGTH } from "@/domain/signInCodes";

interface CodeFieldProps {
  code: string;
  onChange: (code: string) => void;
  errorMessage?: string;
}

/** One invisible input over a row of cells, so that paste, autofill and screen readers treat it as a single field. */
export function CodeField({ code, onChange, errorMessage }: CodeFieldProps): ReactElement {
  // `maxLength` would truncate a pasted "123 456" before its space is removed.
  function handleChangeText(text: string): void {
    const nextCode = normalizeSignInCode(text).slice(0, SIGN_IN_CODE_LENGTH);
    if (nextCode !== code) {
      onChange(nextCode);
    }
  }

  return (
    <Column gap="md">
      <View>
        <Row aria-hidden>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                index === code.length && styles.activeCell,
                errorMessage !== undefined && styles.invalidCell,
              ]}
            >
              <AppText variant="title">{code.charAt(index)}</AppText>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label={`${SIGN_IN_CODE_LENGTH}-digit code`}
          value={code}
          onChangeText={handleChangeText}
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance="dark"
          autoFocus
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldError message={errorMessage} />
    </Column>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minHeight: 64,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  activeCell: { borderWidth: 2, borderColor: colors.primary },
  invalidCell: { borderColor: colors.danger },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { opacity: 0.02, color: colors.transparent },
});
