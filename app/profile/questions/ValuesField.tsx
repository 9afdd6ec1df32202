import type { ReactElement } from "react";
import { useController } from "react-hook-form";

import { PERSONAL_VALUES } from "@/domain/options";
import { VALUE_COUNT } from "@/domain/profileSchema";

import type { ProfileFormValues } from "./profileForm";
import { TraitChips } from "./TraitChips";

export function ValuesField(): ReactElement {
  const { field } = useController<ProfileFormValues, "values">({ name: "values" });

  return (
    <TraitChips
      traits={PERSONAL_VALUES}
      selectedTraits={field.value}
      maxCount={VALUE_COUNT}
      onChange={field.onChange}
    />
  );
}
