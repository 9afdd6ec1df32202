import { yupResolver } from "@hookform/resolvers/yup";
import { StackActions, useNavigation } from "@react-navigation/native";
import { type PropsWithChildren, type ReactElement, useEffect } from "react";
import { useForm, useWatch } from "react-hook-form";
import { object } from "yup";

import { AppText } from "@/components/AppText";
import { Chip } from "@/components/Chip";
import { FooterAction } from "@/components/FooterAction";
import { FormTextField } from "@/components/FormTextField";
import { Row } from "@/components/Row";
import { Screen } from "@/components/Screen";
import { Section } from "@/components/Section";
import { UnsavedChangesGuard } from "@/components/UnsavedChangesGuard";
import { decisionReasonSchema, MAX_REASON_LENGTH } from "@/domain/actions/reviewActions";
import type { TaskState } from "@/hooks/useAsyncTask";

const formSchema = object({ reason: decisionReasonSchema });

interface ReasonFormProps extends PropsWithChildren {
  title: string;
  heading: string;
  /** Says who will read the reason. */
  hint: string;
  /** Sentences that a tap appends or removes, by the label of their chip. */
  suggestions: Record<string, string>;
  submitLabel: string;
  onSubmit: (reason: string) => void;
  task: TaskState;
  /** Returns to the queues. */
  isSubmitted: boolean;
}

/** A screen that asks for the reason of a decision. `children` show between the heading and the field. */
export function ReasonForm({
  title,
  heading,
  hint,
  suggestions,
  submitLabel,
  onSubmit,
  task,
  isSubmitted,
  children,
}: ReasonFormProps): ReactElement {
  const navigation = useNavigation();
  const form = useForm({ resolver: yupResolver(formSchema), defaultValues: { reason: "" } });
  const typedReason = useWatch({ control: form.control, name: "reason" });
  const submitForm = form.handleSubmit(({ reason }) => onSubmit(reason));

  // An effect, so that the guard has been released before the screen is removed.
  useEffect(() => {
    if (isSubmitted) {
      navigation.dispatch(StackActions.popToTop());
    }
  }, [isSubmitted, navigation]);

  function toggleSentence(sentence: string): void {
    const parts = typedReason.includes(sentence) ? typedReason.split(sentence) : [typedReason, sentence];
    const reason = parts.map((part) => part.trim()).join(" ");
    form.setValue("reason", reason.trim(), { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Screen
      title={title}
      footer={
        <FooterAction
          label={submitLabel}
          variant="danger"
          onPress={() => void submitForm()}
          isPending={task.isPending}
          error={task.error}
        />
      }
    >
      <AppText variant="title" role="heading">
        {heading}
      </AppText>
      {children}
      <FormTextField
        control={form.control}
        name="reason"
        label="Reason"
        hint={hint}
        maxLength={MAX_REASON_LENGTH}
        multiline
      />
      <Section title="Common reasons">
        <Row isWrapping>
          {Object.entries(suggestions).map(([label, sentence]) => (
            <Chip
              key={label}
              role="checkbox"
              icon="add"
              label={label}
              isSelected={typedReason.includes(sentence)}
              onPress={() => toggleSentence(sentence)}
            />
          ))}
        </Row>
      </Section>
      <UnsavedChangesGuard hasUnsavedChanges={form.formState.isDirty && !isSubmitted} />
    </Screen>
  );
}
