import type { ReactElement } from "react";
import { useController } from "react-hook-form";

import { Column } from "@/components/Column";
import { PACES } from "@/domain/options";

import { PACE_OPTIONS } from "../paceOptions";
import { OptionCard } from "./OptionCard";
import type { ProfileFormValues } from "./profileForm";

export function PaceField(): ReactElement {
  const { field } = useController<ProfileFormValues, "pace">({ name: "pace" });

  return (
    <Column gap="md" role="radiogroup" aria-label="Pace">
      {PACES.map((pace) => (
        <OptionCard
          key={pace}
          role="radio"
          {...PACE_OPTIONS[pace]}
          isSelected={pace === field.value}
          onPress={() => field.onChange(pace)}
        />
      ))}
    </Column>
  );
}
