import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useFormContext } from "react-hook-form";
import { StyleSheet } from "react-native";

import { FormTextField } from "@/components/FormTextField";
import { typography } from "@/constants/typography";

import type { ProfileFormValues } from "./profileForm";

export function FirstNameField(): ReactElement {
  const { control } = useFormContext<ProfileFormValues>();
  // Resumed onboarding mounts this field below the current step, where it must not open the keyboard.
  const isScreenFocused = useIsFocused();

  return (
    <FormTextField
      control={control}
      name="firstName"
      label="First name"
      hint="Your tables are booked under this name too."
      autoComplete="given-name"
      autoCapitalize="words"
      autoCorrect={false}
      autoFocus={isScreenFocused}
      returnKeyType="done"
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { ...typography.inputLarge, minHeight: 64 },
});
