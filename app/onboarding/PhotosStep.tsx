import type { ReactElement } from "react";
import { useFormContext } from "react-hook-form";

import { PhotoEditor } from "@/app/profile/photos/PhotoEditor";
import { usePhotoEditor } from "@/app/profile/photos/usePhotoEditor";
import type { ProfileFormValues } from "@/app/profile/questions/profileForm";
import { QuestionHeading } from "@/app/profile/questions/QuestionHeading";
import { FooterAction } from "@/components/FooterAction";
import { Screen } from "@/components/Screen";
import { useAction } from "@/hooks/useAction";
import { playSuccessHaptic } from "@/services/haptics";

import { OnboardingHeader } from "./OnboardingHeader";

interface PhotosStepProps {
  onCompleted: () => void;
}

/** The last step, which submits the answers of all the others. */
export function PhotosStep({ onCompleted }: PhotosStepProps): ReactElement {
  const { getValues } = useFormContext<ProfileFormValues>();
  const photoEditor = usePhotoEditor();
  const completeOnboarding = useAction("completeOnboarding");

  function handleCompleted(): void {
    playSuccessHaptic();
    onCompleted();
  }

  return (
    <Screen
      header={<OnboardingHeader stepName="photos" />}
      offlineMessage="You’re offline. Your answers are saved."
      footer={
        <FooterAction
          label="Finish"
          hint={photoEditor.isAdding ? "Adding your photo…" : "Optional. You can add photos later."}
          onPress={() => completeOnboarding.runAction(getValues(), { onSuccess: handleCompleted })}
          isDisabled={photoEditor.isAdding}
          isPending={completeOnboarding.isPending}
          error={completeOnboarding.error}
        />
      }
    >
      <QuestionHeading
        title="Last of all, add a photo or two"
        companionText="Up to three, just as you are. There are no filters here."
      />
      <PhotoEditor {...photoEditor} />
    </Screen>
  );
}
