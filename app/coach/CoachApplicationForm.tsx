import type { ReactElement } from "react";

import type { CoachDetails } from "@/domain/models/coach";
import { useAction } from "@/hooks/useAction";
import type { StoredDraft } from "@/hooks/useStoredDraft";

import { ApplicationForm } from "../submissions/ApplicationForm";
import type { ApplicationDraft } from "../submissions/ApplicationStep";
import { COACH_APPLICATION_STEPS } from "./coachApplicationSteps";
import { useCoachForm } from "./useCoachForm";

interface CoachApplicationFormProps {
  draft: StoredDraft<ApplicationDraft<CoachDetails>>;
}

export function CoachApplicationForm({ draft }: CoachApplicationFormProps): ReactElement {
  const form = useCoachForm(draft.initialValue.values);
  const { runAction, ...task } = useAction("applyAsCoach");

  return <ApplicationForm form={form} steps={COACH_APPLICATION_STEPS} draft={draft} onSubmit={runAction} task={task} />;
}
