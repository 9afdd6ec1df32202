import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { SettingsButton } from "@/app/auth/SettingsButton";
import { StackHeader } from "@/components/StackHeader";
import { StepProgress } from "@/components/StepProgress";

import { STEP_NAMES, type StepName } from "./onboardingSteps";

interface OnboardingHeaderProps {
  stepName: StepName;
}

export function OnboardingHeader({ stepName }: OnboardingHeaderProps): ReactElement {
  const navigation = useNavigation();
  const stepIndex = STEP_NAMES.indexOf(stepName);

  return (
    <StackHeader
      onBack={stepIndex === 0 ? () => navigation.navigate("Consent") : undefined}
      actions={<SettingsButton />}
    >
      <StepProgress stepIndex={stepIndex} stepCount={STEP_NAMES.length} />
    </StackHeader>
  );
}
