import type { ReactElement } from "react";
import { type Control, useController } from "react-hook-form";

import { Chip } from "@/components/Chip";
import { FieldError } from "@/components/FieldError";
import { Row } from "@/components/Row";
import { Section } from "@/components/Section";
import type { VenueTable } from "@/domain/models/venue";
import type { SlotSchedule } from "@/domain/slotSchedule";
import { toggleItem } from "@/domain/toggleItem";

interface TablesFieldProps {
  control: Control<SlotSchedule>;
  tables: VenueTable[];
}

export function TablesField({ control, tables }: TablesFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: "tableIds" });

  return (
    <Section title="Tables">
      <Row isWrapping>
        {tables.map(({ id, name }) => (
          <Chip
            key={id}
            role="checkbox"
            label={name}
            isSelected={field.value.includes(id)}
            onPress={() => field.onChange(toggleItem(field.value, id))}
          />
        ))}
      </Row>
      <FieldError message={fieldState.error?.message} />
    </Section>
  );
}
