import { type ReactElement, useRef } from "react";
import { StyleSheet, type TextInput, View } from "react-native";

import { Column } from "@/components/Column";
import { FieldError } from "@/components/FieldError";
import { Row } from "@/components/Row";
import { TextField } from "@/components/TextField";
import { typography } from "@/constants/typography";

import type { DateParts } from "./birthDateForm";

const PARTS = [
  { name: "day", label: "Day", placeholder: "DD", digitCount: 2, flex: 2 },
  { name: "month", label: "Month", placeholder: "MM", digitCount: 2, flex: 2 },
  { name: "year", label: "Year", placeholder: "YYYY", digitCount: 4, flex: 3 },
] as const;

interface BirthDateFieldProps {
  dateParts: DateParts;
  onChange: (dateParts: DateParts) => void;
  errorMessage?: string;
}

/** Three empty fields instead of a date picker, which would have to start on a date and so suggest an answer. */
export function BirthDateField({ dateParts, onChange, errorMessage }: BirthDateFieldProps): ReactElement {
  const inputsRef = useRef<(TextInput | null)[]>([]);

  return (
    <Column gap="md">
      <Row gap="md">
        {PARTS.map(({ name, label, placeholder, digitCount, flex }, index) => (
          <View key={name} style={{ flex }}>
            <TextField
              ref={(input) => {
                inputsRef.current[index] = input;
              }}
              label={label}
              placeholder={placeholder}
              value={dateParts[name]}
              onChangeText={(text) => {
                onChange({ ...dateParts, [name]: text });
                if (text.length === digitCount) {
                  inputsRef.current[index + 1]?.focus();
                }
              }}
              maxLength={digitCount}
              inputMode="numeric"
              autoComplete="off"
              autoFocus={index === 0}
              style={styles.input}
            />
          </View>
        ))}
      </Row>
      <FieldError message={errorMessage} />
    </Column>
  );
}

const styles = StyleSheet.create({
  input: { ...typography.inputLarge, minHeight: 64, paddingHorizontal: 0, textAlign: "center" },
});
