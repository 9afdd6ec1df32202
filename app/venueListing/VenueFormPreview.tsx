import type { ReactElement } from "react";
import { useFormContext } from "react-hook-form";

import { Notice } from "@/components/Notice";
import { getCountryCurrency } from "@/domain/currencies";

import { VenueOverview } from "../community/VenueOverview";
import { VenueCoverPreview } from "./VenueCoverPreview";
import type { VenueFormValues } from "./venueForm";

export function VenueFormPreview(): ReactElement {
  const values = useFormContext<VenueFormValues>().getValues();
  const currency = getCountryCurrency(values.countryCode);

  return (
    <>
      <VenueCoverPreview />
      <VenueOverview venue={{ ...values, currency }} />
      <Notice message={`Your slots will be in ${values.city} time, and your menu in ${currency}.`} />
    </>
  );
}
