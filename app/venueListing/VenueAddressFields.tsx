import type { ReactElement } from "react";
import { useController, useFormContext } from "react-hook-form";

import { CitySearchField } from "@/components/CitySearchField";
import { FormTextField } from "@/components/FormTextField";
import type { City } from "@/domain/models/city";
import { MAX_LENGTHS } from "@/domain/partnerSchemas";

import type { VenueFormValues } from "./venueForm";

export function VenueAddressFields(): ReactElement {
  const { control, getValues, setFocus, setValue } = useFormContext<VenueFormValues>();
  const { field, fieldState } = useController({ control, name: "city" });

  function selectCity(city: City | null): void {
    if (city === null) {
      // Not validated, because the user is still typing.
      setValue("city", "", { shouldDirty: true });
      return;
    }
    if (city.id !== getValues("cityId")) {
      setValue("cityId", city.id, { shouldDirty: true });
      setValue("countryCode", city.countryCode);
      setValue("lat", city.lat);
      setValue("lng", city.lng);
    }
    field.onChange(city.name);
  }

  return (
    <>
      <CitySearchField cityName={field.value} onChange={selectCity} errorMessage={fieldState.error?.message} />
      <FormTextField
        control={control}
        name="address"
        label="Street address"
        placeholder="Number and street"
        maxLength={MAX_LENGTHS.address}
        autoCapitalize="words"
        autoComplete="street-address"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("phone")}
      />
      <FormTextField
        control={control}
        name="phone"
        label="Phone number"
        hint="With the country code. Members will see it."
        placeholder="+44 117 496 0000"
        keyboardType="phone-pad"
        autoComplete="tel"
        returnKeyType="done"
      />
    </>
  );
}
