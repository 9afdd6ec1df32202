import { useNavigation } from "@react-navigation/native";
import type { StackNavigationProp } from "@react-navigation/stack";
import type { ReactElement } from "react";
import { useFormContext } from "react-hook-form";
import { Keyboard } from "react-native";

import type { ProfileFormValues } from "@/app/profile/questions/profileForm";
import { PROFILE_QUESTIONS, QUESTION_NAMES, type QuestionName } from "@/app/profile/questions/profileQuestions";
import { QuestionScreen } from "@/app/profile/questions/QuestionScreen";
import { Button } from "@/components/Button";

import type { OnboardingDraft } from "./onboardingDraft";
import { OnboardingHeader } from "./OnboardingHeader";
import type { OnboardingParamList, StepName } from "./onboardingSteps";
import { PhotosStep } from "./PhotosStep";
import { useSaveDraft } from "./useSaveDraft";

interface OnboardingStepProps {
  stepName: StepName;
  draft: OnboardingDraft;
}

export function OnboardingStep({ stepName, draft }: OnboardingStepProps): ReactElement {
  const navigation = useNavigation<StackNavigationProp<OnboardingParamList>>();
  const { trigger } = useFormContext<ProfileFormValues>();
  useSaveDraft(draft, stepName);

  async function submitAnswer(questionName: QuestionName): Promise<void> {
    if (await trigger(PROFILE_QUESTIONS[questionName].fieldNames)) {
      Keyboard.dismiss();
      navigation.navigate(QUESTION_NAMES[QUESTION_NAMES.indexOf(questionName) + 1] ?? "photos");
    }
  }

  if (stepName === "photos") {
    return <PhotosStep onCompleted={draft.removeDraft} />;
  }
  return (
    <QuestionScreen
      questionName={stepName}
      header={<OnboardingHeader stepName={stepName} />}
      footer={<Button label="Continue" onPress={() => void submitAnswer(stepName)} />}
    />
  );
}
