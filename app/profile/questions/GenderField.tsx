import type { ReactElement } from "react";
import { useController } from "react-hook-form";

import { Column } from "@/components/Column";
import { GENDER_LABELS } from "@/domain/optionLabels";
import { GENDERS } from "@/domain/options";

import { OptionCard } from "./OptionCard";
import type { ProfileFormValues } from "./profileForm";

export function GenderField(): ReactElement {
  const { field } = useController<ProfileFormValues, "gender">({ name: "gender" });

  return (
    <Column gap="md" role="radiogroup" aria-label="Gender">
      {GENDERS.map((gender) => (
        <OptionCard
          key={gender}
          role="radio"
          label={GENDER_LABELS[gender]}
          isSelected={gender === field.value}
          onPress={() => field.onChange(gender)}
        />
      ))}
    </Column>
  );
}
