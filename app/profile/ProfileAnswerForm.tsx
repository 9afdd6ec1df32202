import { type ReactElement, useState } from "react";
import { FormProvider } from "react-hook-form";

import { FooterAction } from "@/components/FooterAction";
import { StackHeader } from "@/components/StackHeader";
import { UnsavedChangesGuard } from "@/components/UnsavedChangesGuard";
import type { Profile } from "@/domain/models/profile";
import { useAction } from "@/hooks/useAction";

import { profileFormSchema, useProfileForm } from "./questions/profileForm";
import type { QuestionName } from "./questions/profileQuestions";
import { QuestionScreen } from "./questions/QuestionScreen";

interface ProfileAnswerFormProps {
  profile: Profile;
  questionName: QuestionName;
}

export function ProfileAnswerForm({ profile, questionName }: ProfileAnswerFormProps): ReactElement {
  const form = useProfileForm(profileFormSchema.cast(profile, { stripUnknown: true }));
  const updateProfile = useAction("updateProfile");
  const [isSaved, setIsSaved] = useState(false);

  const submitForm = form.handleSubmit((values) =>
    updateProfile.runAction(values, { onSuccess: () => setIsSaved(true) }),
  );

  return (
    <FormProvider {...form}>
      <QuestionScreen
        questionName={questionName}
        header={<StackHeader title="Edit profile" />}
        footer={
          <FooterAction
            label="Save"
            onPress={() => void submitForm()}
            isPending={updateProfile.isPending}
            error={updateProfile.error}
          />
        }
      />
      <UnsavedChangesGuard hasUnsavedChanges={form.formState.isDirty} isSaved={isSaved} />
    </FormProvider>
  );
}
