import { CommonActions, useNavigation } from "@react-navigation/native";
import { createStackNavigator, type StackNavigationOptions } from "@react-navigation/stack";
import { type ReactElement, useEffect } from "react";
import { type FieldValues, FormProvider, type UseFormReturn } from "react-hook-form";

import { FooterAction } from "@/components/FooterAction";
import { useShowToast } from "@/contexts/ToastContext";
import type { TaskCallbacks, TaskState } from "@/hooks/useAsyncTask";
import type { StoredDraft } from "@/hooks/useStoredDraft";

import { type ApplicationDraft, ApplicationStep, type StepDefinition } from "./ApplicationStep";

const Stack = createStackNavigator();

const SCREEN_OPTIONS: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };

interface ApplicationFormProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  steps: StepDefinition<Values>[];
  draft: StoredDraft<ApplicationDraft<Values>>;
  onSubmit: (values: Values, callbacks: TaskCallbacks<unknown>) => void;
  task: TaskState;
}

/** One form across a stack with a screen for each step. It resumes at the step that `draft` names. */
export function ApplicationForm<Values extends FieldValues>({
  form,
  steps,
  draft,
  onSubmit,
  task,
}: ApplicationFormProps<Values>): ReactElement {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const resumedStepIndex = steps.findIndex(({ name }) => name === draft.initialValue.stepName);

  // A nested navigator resets to the `state` param of its route. Back needs the earlier steps below the resumed one.
  useEffect(() => {
    if (resumedStepIndex > 0) {
      const routes = steps.slice(0, resumedStepIndex + 1).map(({ name }) => ({ name }));
      navigation.dispatch(CommonActions.setParams({ state: { routes } }));
    }
  }, [navigation, resumedStepIndex, steps]);

  function handleSubmitted(): void {
    draft.removeDraft();
    showToast("Application sent. We’ll be in touch.");
  }

  const submitForm = form.handleSubmit((values) => onSubmit(values, { onSuccess: handleSubmitted }));
  const submitAction = (
    <FooterAction
      label="Send application"
      onPress={() => void submitForm()}
      isPending={task.isPending}
      error={task.error}
    />
  );

  return (
    <FormProvider {...form}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {steps.map((step) => (
          <Stack.Screen key={step.name} name={step.name}>
            {() => (
              <ApplicationStep steps={steps} step={step} saveDraft={draft.saveDraft} submitAction={submitAction} />
            )}
          </Stack.Screen>
        ))}
      </Stack.Navigator>
    </FormProvider>
  );
}
