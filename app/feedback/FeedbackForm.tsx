import { yupResolver } from "@hookform/resolvers/yup";
import { type ReactElement, type ReactNode, useState } from "react";
import { useForm, useWatch } from "react-hook-form";

import { Column } from "@/components/Column";
import { ConfirmationSheet } from "@/components/ConfirmationSheet";
import { DateHeading } from "@/components/DateHeading";
import { FooterAction } from "@/components/FooterAction";
import { FormTextField } from "@/components/FormTextField";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { UnsavedChangesGuard } from "@/components/UnsavedChangesGuard";
import { type FeedbackAnswers, feedbackAnswersSchema } from "@/domain/actions/feedbackActions";
import type { PlannedDate } from "@/domain/models/plannedDate";
import { detectSafetyConcern } from "@/domain/safetyConcern";
import type { TaskState } from "@/hooks/useAsyncTask";

import { EmergencyHelp } from "../companion/EmergencyHelp";
import { RatingField } from "./RatingField";
import { YesNoField } from "./YesNoField";

const ORDERING_WARNING = "Sending feedback ends the date, and ordering at the table, for you both.";

interface FeedbackFormProps {
  header: ReactNode;
  plannedDate: PlannedDate;
  otherFirstName: string;
  onSubmit: (answers: FeedbackAnswers) => void;
  /** The state of the work that `onSubmit` starts. */
  task: TaskState;
}

export function FeedbackForm({ header, plannedDate, otherFirstName, onSubmit, task }: FeedbackFormProps): ReactElement {
  const { control, handleSubmit, formState } = useForm<FeedbackAnswers>({
    resolver: yupResolver(feedbackAnswersSchema),
    defaultValues: { met: undefined, rating: null, again: null, notes: "" },
  });
  const { met, notes = "" } = useWatch({ control });
  const [isConfirming, setIsConfirming] = useState(false);

  const concern = detectSafetyConcern(notes);
  const chatWarning = `This closes your chat with ${otherFirstName} for good.`;
  const warnings = [met === false && chatWarning, plannedDate.status === "checkedIn" && ORDERING_WARNING].filter(
    Boolean,
  );
  const hasFieldErrors = formState.isSubmitted && !formState.isValid;

  const submitAnswers = handleSubmit(onSubmit);
  const requestConfirmation = handleSubmit(() => setIsConfirming(true));

  const footer = (
    <FooterAction
      label="Send feedback"
      hint={hasFieldErrors ? "Check your answers above." : `Your answers are never shown to ${otherFirstName}.`}
      onPress={() => void (warnings.length > 0 ? requestConfirmation() : submitAnswers())}
      isPending={task.isPending}
      error={isConfirming ? null : task.error}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <Column gap="screen">
        <DateHeading title={`Your date with ${otherFirstName}`} plannedDate={plannedDate} />
        <YesNoField control={control} name="met" question="Did you meet?" yesLabel="We met" noLabel="We didn’t meet" />
        {met === false && <Notice tone="primary" icon="lock-closed-outline" message={chatWarning} />}
        {met !== false && (
          <>
            <RatingField control={control} />
            <YesNoField
              control={control}
              name="again"
              question="Would you meet again?"
              yesLabel="Yes, gladly"
              noLabel="No, thanks"
            />
          </>
        )}
        <FormTextField
          control={control}
          name="notes"
          label="Private notes for your companion"
          placeholder={met === false ? "What happened?" : "What suited you, and what didn’t?"}
          hint={met === false ? "Optional." : "Optional. The AI learns your taste from them."}
          multiline
        />
        {concern !== null && <EmergencyHelp concern={concern} />}
      </Column>
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={met === false ? "You didn’t meet?" : "Finished at the table?"}
        message={[...warnings, "You can’t change your answers afterwards."].join(" ")}
        confirmLabel="Yes, send it"
        cancelLabel="Not yet"
        onConfirm={() => void submitAnswers()}
        task={task}
        isDestructive={met === false}
      />
      <UnsavedChangesGuard hasUnsavedChanges={formState.isDirty} />
    </Screen>
  );
}
