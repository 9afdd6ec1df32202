import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useFormContext } from "react-hook-form";

import type { ProfileFormValues } from "@/app/profile/questions/profileForm";

import type { OnboardingDraft } from "./onboardingDraft";
import type { StepName } from "./onboardingSteps";

/** Stores the draft on the phone when the step gains focus, and after each change while it has focus. */
export function useSaveDraft({ saveDraft }: OnboardingDraft, stepName: StepName): void {
  const { getValues, subscribe } = useFormContext<ProfileFormValues>();

  useFocusEffect(
    useCallback(() => {
      const saveValues = (): void => saveDraft({ ...getValues(), stepName });

      saveValues();
      return subscribe({ formState: { values: true }, callback: saveValues });
    }, [getValues, saveDraft, stepName, subscribe]),
  );
}
