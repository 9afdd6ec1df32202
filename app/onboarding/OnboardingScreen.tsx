import { CommonActions, useNavigation, useRoute } from "@react-navigation/native";
import { type ReactElement, useEffect } from "react";

import { Screen } from "@/components/Screen";
import { useStoredDraft } from "@/hooks/useStoredDraft";

import { listResumedSteps, onboardingDraftSchema } from "./onboardingDraft";
import { OnboardingForm } from "./OnboardingForm";

/** Loads the draft from the phone, so that onboarding resumes where it stopped. */
export function OnboardingScreen(): ReactElement {
  const navigation = useNavigation();
  const hasStackState = useRoute().params !== undefined;
  const draft = useStoredDraft("onboardingDraft", onboardingDraftSchema);

  // The `state` param initializes the nested stack. Back and the back swipe need the earlier steps in it.
  useEffect(() => {
    if (draft !== null) {
      const routes = listResumedSteps(draft.initialValue).map((name) => ({ name }));
      navigation.dispatch(CommonActions.setParams({ state: { routes } }));
    }
  }, [draft, navigation]);

  return draft !== null && hasStackState ? <OnboardingForm draft={draft} /> : <Screen />;
}
