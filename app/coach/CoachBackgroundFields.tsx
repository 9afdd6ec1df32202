import type { ReactElement } from "react";
import { useFormContext } from "react-hook-form";

import { FormTextField } from "@/components/FormTextField";
import type { CoachDetails } from "@/domain/models/coach";
import { MAX_LENGTHS } from "@/domain/partnerSchemas";

export function CoachBackgroundFields(): ReactElement {
  const { control } = useFormContext<CoachDetails>();

  return (
    <>
      <FormTextField
        control={control}
        name="bio"
        label="About you"
        placeholder="Who you help, and how you came to it"
        maxLength={MAX_LENGTHS.bio}
        multiline
      />
      <FormTextField
        control={control}
        name="credentials"
        label="Training and experience"
        placeholder="Qualifications, memberships, years in practice"
        hint="Give enough detail for our reviewer to check it."
        maxLength={MAX_LENGTHS.credentials}
        multiline
      />
    </>
  );
}
