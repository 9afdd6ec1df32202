import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useFormContext } from "react-hook-form";

import type { ProfileFormValues } from "@/app/profile/questions/profileForm";
import { useAdapters } from "@/contexts/AdaptersContext";
import { useSession } from "@/contexts/SessionContext";

import { DRAFT_STORAGE_KEY, type OnboardingDraft } from "./onboardingDraft";
import type { StepName } from "./onboardingSteps";

/** Stores the draft on the phone when the step gains focus, and after each change while it has focus. */
export function useSaveDraft(stepName: StepName): void {
  const { crashReporter } = useAdapters();
  const { storage } = useSession();
  const { getValues, subscribe } = useFormContext<ProfileFormValues>();

  useFocusEffect(
    useCallback(() => {
      function saveDraft(): void {
        const draft: OnboardingDraft = { stepName, values: getValues() };
        storage.writeValue(DRAFT_STORAGE_KEY, draft).catch(crashReporter.reportError);
      }

      saveDraft();
      return subscribe({ formState: { values: true }, callback: saveDraft });
    }, [crashReporter, getValues, stepName, storage, subscribe]),
  );
}
