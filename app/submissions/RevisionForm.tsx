import { type PropsWithChildren, type ReactElement, useState } from "react";
import { type FieldValues, FormProvider, type UseFormReturn } from "react-hook-form";

import { FooterAction } from "@/components/FooterAction";
import { Screen } from "@/components/Screen";
import { UnsavedChangesGuard } from "@/components/UnsavedChangesGuard";
import { useShowToast } from "@/contexts/ToastContext";
import type { Submission } from "@/domain/models/review";
import type { TaskCallbacks, TaskState } from "@/hooks/useAsyncTask";

import { RejectReasonNotice } from "./RejectReasonNotice";

interface RevisionFormProps<Values extends FieldValues> extends PropsWithChildren {
  title: string;
  submission: Submission;
  form: UseFormReturn<Values>;
  onSubmit: (values: Values, callbacks: TaskCallbacks<unknown>) => void;
  task: TaskState;
}

/** A screen that edits a venue's or a coach's submission. `children` are the fields. */
export function RevisionForm<Values extends FieldValues>({
  title,
  submission,
  form,
  onSubmit,
  task,
  children,
}: RevisionFormProps<Values>): ReactElement {
  const showToast = useShowToast();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { errors, isDirty } = form.formState;
  const visibilityHint = submission.approvedContent === null ? undefined : "Changes go live once they’re approved.";

  function handleSubmitted(): void {
    showToast("Sent for review.");
    setIsSubmitted(true);
  }

  const submitForm = form.handleSubmit((values) => onSubmit(values, { onSuccess: handleSubmitted }));

  return (
    <Screen
      title={title}
      footer={
        <FooterAction
          label="Send for review"
          hint={Object.keys(errors).length > 0 ? "Check the marked fields." : visibilityHint}
          onPress={() => void submitForm()}
          isDisabled={!isDirty && submission.reviewStatus !== "rejected"}
          isPending={task.isPending}
          error={task.error}
        />
      }
    >
      <RejectReasonNotice rejectReason={submission.rejectReason} />
      <FormProvider {...form}>{children}</FormProvider>
      <UnsavedChangesGuard hasUnsavedChanges={isDirty} isSaved={isSubmitted} />
    </Screen>
  );
}
