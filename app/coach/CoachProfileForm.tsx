import type { ReactElement } from "react";

import { Section } from "@/components/Section";
import type { CoachSubmission } from "@/domain/models/review";
import { useAction } from "@/hooks/useAction";

import { RevisionForm } from "../submissions/RevisionForm";
import { CoachBackgroundFields } from "./CoachBackgroundFields";
import { CoachNameFields } from "./CoachNameFields";
import { CoachTopicsField } from "./CoachTopicsField";
import { useCoachForm } from "./useCoachForm";

interface CoachProfileFormProps {
  submission: CoachSubmission;
}

export function CoachProfileForm({ submission }: CoachProfileFormProps): ReactElement {
  const form = useCoachForm(submission.content);
  const { runAction, ...task } = useAction("submitCoachProfile");

  return (
    <RevisionForm title="Edit profile" submission={submission} form={form} onSubmit={runAction} task={task}>
      <CoachNameFields />
      <CoachBackgroundFields />
      <Section title="What you help with">
        <CoachTopicsField />
      </Section>
    </RevisionForm>
  );
}
