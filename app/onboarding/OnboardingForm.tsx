import { createStackNavigator, type StackNavigationOptions } from "@react-navigation/stack";
import type { ReactElement } from "react";
import { FormProvider } from "react-hook-form";

import { useProfileForm } from "@/app/profile/questions/profileForm";

import type { OnboardingDraft } from "./onboardingDraft";
import { OnboardingStep } from "./OnboardingStep";
import { type OnboardingParamList, STEP_NAMES } from "./onboardingSteps";

const Stack = createStackNavigator<OnboardingParamList>();

const SCREEN_OPTIONS: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };

interface OnboardingFormProps {
  initialValues: OnboardingDraft["values"];
}

/** One form across a stack with a screen for each step. */
export function OnboardingForm({ initialValues }: OnboardingFormProps): ReactElement {
  const form = useProfileForm(initialValues);

  return (
    <FormProvider {...form}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {STEP_NAMES.map((stepName) => (
          <Stack.Screen key={stepName} name={stepName} component={OnboardingStep} />
        ))}
      </Stack.Navigator>
    </FormProvider>
  );
}
