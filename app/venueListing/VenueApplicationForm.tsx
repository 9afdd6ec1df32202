import type { ReactElement } from "react";

import { useAction } from "@/hooks/useAction";
import type { StoredDraft } from "@/hooks/useStoredDraft";

import { ApplicationForm } from "../submissions/ApplicationForm";
import type { ApplicationDraft } from "../submissions/ApplicationStep";
import { VENUE_APPLICATION_STEPS } from "./venueApplicationSteps";
import { useVenueForm, type VenueFormValues } from "./venueForm";

interface VenueApplicationFormProps {
  draft: StoredDraft<ApplicationDraft<VenueFormValues>>;
}

export function VenueApplicationForm({ draft }: VenueApplicationFormProps): ReactElement {
  const form = useVenueForm(draft.initialValue.values);
  const { runAction, ...task } = useAction("applyAsVenue");

  return <ApplicationForm form={form} steps={VENUE_APPLICATION_STEPS} draft={draft} onSubmit={runAction} task={task} />;
}
