import { createStackNavigator, type StackNavigationOptions } from "@react-navigation/stack";
import type { ReactElement } from "react";
import { FormProvider } from "react-hook-form";

import { useProfileForm } from "@/app/profile/questions/profileForm";
import { useUser } from "@/contexts/UserContext";
import { calculateAge, MINIMUM_AGE } from "@/domain/age";
import { getLocalDate } from "@/domain/time";

import { buildDefaultValues, type OnboardingDraft } from "./onboardingDraft";
import { OnboardingStep } from "./OnboardingStep";
import { type OnboardingParamList, STEP_NAMES } from "./onboardingSteps";

const Stack = createStackNavigator<OnboardingParamList>();

const SCREEN_OPTIONS: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };

interface OnboardingFormProps {
  draft: OnboardingDraft;
}

/** One form across a stack with a screen for each step. */
export function OnboardingForm({ draft }: OnboardingFormProps): ReactElement {
  const { birthDate, createdAt } = useUser();
  const memberAge = birthDate === null ? MINIMUM_AGE : calculateAge(birthDate, getLocalDate(createdAt, "UTC"));
  const form = useProfileForm({ ...buildDefaultValues(memberAge), ...draft.initialValue });

  return (
    <FormProvider {...form}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {STEP_NAMES.map((stepName) => (
          <Stack.Screen key={stepName} name={stepName}>
            {() => <OnboardingStep stepName={stepName} draft={draft} />}
          </Stack.Screen>
        ))}
      </Stack.Navigator>
    </FormProvider>
  );
}
