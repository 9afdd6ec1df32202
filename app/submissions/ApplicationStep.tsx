import { useFocusEffect, useNavigation } from "@react-navigation/native";
import type { StackNavigationProp } from "@react-navigation/stack";
import { type ComponentType, type ReactElement, useCallback } from "react";
import { type FieldValues, type Path, useFormContext, useFormState } from "react-hook-form";
import { Keyboard, StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Column } from "@/components/Column";
import { Screen } from "@/components/Screen";
import { StackHeader } from "@/components/StackHeader";
import { StepProgress } from "@/components/StepProgress";
import { spacing } from "@/constants/layout";

import { SettingsButton } from "../auth/SettingsButton";

export interface StepDefinition<Values extends FieldValues> {
  /** The name of the step's route. */
  name: string;
  title: string;
  message: string;
  /** The fields that must be valid before the next step opens. */
  fieldNames: Path<Values>[];
  Content: ComponentType;
}

export interface ApplicationDraft<Values> {
  stepName: string;
  values: Values;
}

interface ApplicationStepProps<Values extends FieldValues> {
  steps: StepDefinition<Values>[];
  step: StepDefinition<Values>;
  saveDraft: (draft: ApplicationDraft<Values>) => void;
  /** The footer of the last step. */
  submitAction: ReactElement;
}

export function ApplicationStep<Values extends FieldValues>({
  steps,
  step,
  saveDraft,
  submitAction,
}: ApplicationStepProps<Values>): ReactElement {
  const navigation = useNavigation<StackNavigationProp<Record<string, undefined>>>();
  const { getValues, subscribe, trigger } = useFormContext<Values>();
  const { errors } = useFormState<Values>({ name: step.fieldNames });
  const stepIndex = steps.indexOf(step);
  const nextStep = steps[stepIndex + 1];

  useFocusEffect(
    useCallback(() => {
      const saveStep = (): void => saveDraft({ stepName: step.name, values: getValues() });
      saveStep();
      return subscribe({ formState: { values: true }, callback: saveStep });
    }, [getValues, saveDraft, step, subscribe]),
  );

  async function continueTo({ name }: StepDefinition<Values>): Promise<void> {
    if (await trigger(step.fieldNames, { shouldFocus: true })) {
      Keyboard.dismiss();
      navigation.navigate(name);
    }
  }

  // A chip field takes no focus, so its error can be behind the keyboard or scrolled out of view.
  const continueAction = nextStep && (
    <>
      {step.fieldNames.some((name) => name in errors) && (
        <AppText variant="caption" color="textMuted" align="center">
          Check the marked fields.
        </AppText>
      )}
      <Button label="Continue" onPress={() => void continueTo(nextStep)} />
    </>
  );

  return (
    <Screen
      header={
        <StackHeader actions={<SettingsButton />}>
          <StepProgress stepIndex={stepIndex} stepCount={steps.length} />
        </StackHeader>
      }
      offlineMessage="You’re offline. Your answers are saved."
      footer={continueAction ?? submitAction}
    >
      <Column gap="sm">
        <AppText variant="title" role="heading">
          {step.title}
        </AppText>
        <AppText color="textMuted">{step.message}</AppText>
      </Column>
      <step.Content />
      {stepIndex === 0 && (
        <Button
          label="I’m here for something else"
          variant="text"
          onPress={() => navigation.navigate("Consent")}
          style={styles.changeRole}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  changeRole: { marginTop: "auto", marginBottom: -spacing.xl },
});
