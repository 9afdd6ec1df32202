import type { ReactElement } from "react";
import { useController } from "react-hook-form";

import { CitySearchField } from "@/components/CitySearchField";
import type { City } from "@/domain/models/city";

import type { ProfileFormValues } from "./profileForm";
import { SelectedCityCard } from "./SelectedCityCard";

export function CityField(): ReactElement {
  const { field: idField } = useController<ProfileFormValues, "cityId">({ name: "cityId" });
  const { field: nameField } = useController<ProfileFormValues, "city">({ name: "city" });

  function handleChange(city: City | null): void {
    idField.onChange(city?.id);
    nameField.onChange(city?.name ?? "");
  }

  return (
    <>
      <CitySearchField cityName={nameField.value} onChange={handleChange} />
      {nameField.value !== "" && <SelectedCityCard cityName={nameField.value} />}
    </>
  );
}
