import type { ReactElement } from "react";
import { useController } from "react-hook-form";

import { Column } from "@/components/Column";
import { Section } from "@/components/Section";
import { ACTIVITIES, CUISINES } from "@/domain/options";
import { MAX_TASTE_COUNT } from "@/domain/profileSchema";

import type { ProfileFormValues } from "./profileForm";
import { TraitChips } from "./TraitChips";

export function TastesField(): ReactElement {
  const { field } = useController<ProfileFormValues, "tastes">({ name: "tastes" });
  const selectionProps = { selectedTraits: field.value, maxCount: MAX_TASTE_COUNT, onChange: field.onChange };

  return (
    <Column gap="xl">
      <Section title="Food">
        <TraitChips traits={CUISINES} {...selectionProps} />
      </Section>
      <Section title="Things to do">
        <TraitChips traits={ACTIVITIES} {...selectionProps} />
      </Section>
    </Column>
  );
}
