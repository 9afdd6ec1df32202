import type { ReactElement } from "react";
import { object, string } from "yup";

import { Screen } from "@/components/Screen";
import { useStoredDraft } from "@/hooks/useStoredDraft";

import { VenueApplicationForm } from "./VenueApplicationForm";
import { venueFormSchema } from "./venueForm";

const draftSchema = object({ stepName: string().required(), values: venueFormSchema });

export function VenueApplicationScreen(): ReactElement {
  const draft = useStoredDraft("venueApplicationDraft", draftSchema);

  return draft === null ? <Screen /> : <VenueApplicationForm draft={draft} />;
}
