import type { ReactElement } from "react";
import { useFormContext, useWatch } from "react-hook-form";

import { FormChipField } from "@/components/FormChipField";
import { FormTextField } from "@/components/FormTextField";
import { getCountryCurrency } from "@/domain/currencies";
import { formatPriceBand } from "@/domain/formatVenue";
import { TRAIT_LABELS } from "@/domain/optionLabels";
import { CUISINES } from "@/domain/options";
import { MAX_LENGTHS, PRICE_BANDS } from "@/domain/partnerSchemas";

import type { VenueFormValues } from "./venueForm";

export function VenueDescriptionFields(): ReactElement {
  const { control } = useFormContext<VenueFormValues>();
  const currency = getCountryCurrency(useWatch({ control, name: "countryCode" }));

  return (
    <>
      <FormTextField
        control={control}
        name="description"
        label="Description"
        placeholder="The light, the noise, what to order first"
        maxLength={MAX_LENGTHS.description}
        multiline
      />
      <FormChipField
        name="priceBand"
        label="Price range"
        options={PRICE_BANDS}
        formatOption={(priceBand) => formatPriceBand({ priceBand, currency })}
      />
      <FormChipField
        name="cuisine"
        label="Cuisine"
        options={CUISINES}
        formatOption={(cuisine) => TRAIT_LABELS[cuisine]}
      />
    </>
  );
}
