import type { ReactElement } from "react";
import { StyleSheet, TextInput } from "react-native";

import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { Row } from "@/components/Row";
import { colors } from "@/constants/colors";
import { radii, sizes, spacing } from "@/constants/layout";
import { typography } from "@/constants/typography";

interface AgeStepperProps {
  label: string;
  /** 0 while the field is empty. */
  age: number;
  minAge: number;
  maxAge: number;
  onChange: (age: number) => void;
}

/** The buttons stay between `minAge` and `maxAge`. A typed age is left to the form's validation. */
export function AgeStepper({ label, age, minAge, maxAge, onChange }: AgeStepperProps): ReactElement {
  return (
    <Row gap="xs" style={styles.row}>
      <AppText variant="bodyStrong" style={styles.label} aria-hidden>
        {label}
      </AppText>
      <IconButton
        icon="remove-circle-outline"
        color="accent"
        label={`${label}: one year less`}
        isDisabled={age <= minAge}
        onPress={() => onChange(age - 1)}
      />
      <TextInput
        aria-label={label}
        value={age === 0 ? "" : String(age)}
        onChangeText={(text) => onChange(Number(text.replace(/\D/g, "")))}
        maxLength={2}
        inputMode="numeric"
        keyboardAppearance="dark"
        selectionColor={colors.accent}
        selectTextOnFocus
        style={styles.input}
      />
      <IconButton
        icon="add-circle-outline"
        color="accent"
        label={`${label}: one year more`}
        isDisabled={age >= maxAge}
        onPress={() => onChange(age + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  label: { flex: 1 },
  input: {
    ...typography.inputLarge,
    width: 56,
    minHeight: sizes.button,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.border,
    color: colors.text,
    textAlign: "center",
  },
});
