import type { ReactElement } from "react";
import { useFormContext } from "react-hook-form";

import { FormChipField } from "@/components/FormChipField";
import { FormTextField } from "@/components/FormTextField";
import { VENUE_TYPE_LABELS } from "@/domain/optionLabels";
import { VENUE_TYPES } from "@/domain/options";
import { MAX_LENGTHS } from "@/domain/partnerSchemas";

import type { VenueFormValues } from "./venueForm";

export function VenueNameFields(): ReactElement {
  const { control } = useFormContext<VenueFormValues>();

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Venue name"
        placeholder="The name above your door"
        maxLength={MAX_LENGTHS.name}
        autoCapitalize="words"
        textContentType="organizationName"
        returnKeyType="done"
      />
      <FormChipField
        name="type"
        label="Kind of place"
        options={VENUE_TYPES}
        formatOption={(type) => VENUE_TYPE_LABELS[type]}
      />
    </>
  );
}
