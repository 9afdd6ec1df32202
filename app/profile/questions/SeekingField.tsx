import type { ReactElement } from "react";
import { useController } from "react-hook-form";

import { Column } from "@/components/Column";
import { SEEKING_LABELS } from "@/domain/optionLabels";
import { GENDERS } from "@/domain/options";
import { toggleItem } from "@/domain/toggleItem";

import { OptionCard } from "./OptionCard";
import type { ProfileFormValues } from "./profileForm";

export function SeekingField(): ReactElement {
  const { field } = useController<ProfileFormValues, "seeking">({ name: "seeking" });

  return (
    <Column gap="md">
      {GENDERS.map((gender) => (
        <OptionCard
          key={gender}
          role="checkbox"
          label={SEEKING_LABELS[gender]}
          isSelected={field.value.includes(gender)}
          onPress={() => field.onChange(toggleItem(field.value, gender))}
        />
      ))}
    </Column>
  );
}
