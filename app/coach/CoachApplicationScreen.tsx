import type { ReactElement } from "react";
import { object, string } from "yup";

import { Screen } from "@/components/Screen";
import { coachDetailsSchema } from "@/domain/partnerSchemas";
import { useStoredDraft } from "@/hooks/useStoredDraft";

import { CoachApplicationForm } from "./CoachApplicationForm";

const draftSchema = object({ stepName: string().required(), values: coachDetailsSchema });

export function CoachApplicationScreen(): ReactElement {
  const draft = useStoredDraft("coachApplicationDraft", draftSchema);

  return draft === null ? <Screen /> : <CoachApplicationForm draft={draft} />;
}
