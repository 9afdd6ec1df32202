import { CommonActions } from "@react-navigation/native";
import { type ReactElement, useEffect, useState } from "react";

import type { ScreenProps } from "@/app/navigation/routes";
import { Screen } from "@/components/Screen";
import { useAdapters } from "@/contexts/AdaptersContext";
import { useSession } from "@/contexts/SessionContext";
import { useUser } from "@/contexts/UserContext";
import { calculateAge, MINIMUM_AGE } from "@/domain/age";
import { getDeviceTimeZone } from "@/domain/formatTime";
import { getLocalDate } from "@/domain/time";

import { DRAFT_STORAGE_KEY, type OnboardingDraft, parseDraft } from "./onboardingDraft";
import { OnboardingForm } from "./OnboardingForm";
import { STEP_NAMES } from "./onboardingSteps";

/** Loads the draft from the phone, so that onboarding resumes where it stopped. */
export function OnboardingScreen({ navigation }: ScreenProps<"Onboarding">): ReactElement {
  const { crashReporter } = useAdapters();
  const { storage } = useSession();
  const { birthDate } = useUser();
  const [initialValues, setInitialValues] = useState<OnboardingDraft["values"] | null>(null);

  useEffect(() => {
    function resumeDraft({ stepName, values }: OnboardingDraft): void {
      // The `state` param initializes the nested stack. Back and the back swipe need the earlier steps in it.
      const routes = STEP_NAMES.slice(0, STEP_NAMES.indexOf(stepName) + 1).map((name) => ({ name }));
      navigation.dispatch(CommonActions.setParams({ state: { routes } }));
      setInitialValues(values);
    }

    const currentDate = getLocalDate(Date.now(), getDeviceTimeZone());
    const memberAge = birthDate === null ? MINIMUM_AGE : calculateAge(birthDate, currentDate);
    void storage
      .readValue(DRAFT_STORAGE_KEY)
      .catch(crashReporter.reportError)
      .then((storedValue) => resumeDraft(parseDraft(storedValue, memberAge)));
  }, [birthDate, crashReporter, navigation, storage]);

  return initialValues === null ? <Screen /> : <OnboardingForm initialValues={initialValues} />;
}
