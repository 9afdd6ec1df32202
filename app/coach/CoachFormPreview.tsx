import type { ReactElement } from "react";
import { useFormContext } from "react-hook-form";

import type { CoachDetails } from "@/domain/models/coach";

import { CoachOverview } from "../community/CoachOverview";

export function CoachFormPreview(): ReactElement {
  return <CoachOverview details={useFormContext<CoachDetails>().getValues()} />;
}
