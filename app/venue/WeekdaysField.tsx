import type { ReactElement } from "react";
import { type Control, useController } from "react-hook-form";

import { FieldError } from "@/components/FieldError";
import { Section } from "@/components/Section";
import type { SlotSchedule } from "@/domain/slotSchedule";
import { toggleItem } from "@/domain/toggleItem";

import { ToggleGrid } from "./ToggleGrid";
import { formatWeekday, WEEKDAYS } from "./venueCalendar";

interface WeekdaysFieldProps {
  control: Control<SlotSchedule>;
}

export function WeekdaysField({ control }: WeekdaysFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: "weekdays" });
  const options = WEEKDAYS.map((value) => ({
    value,
    label: formatWeekday(value, "short"),
    accessibilityLabel: formatWeekday(value, "long"),
  }));

  return (
    <Section title="Days">
      <ToggleGrid
        options={options}
        selectedValues={field.value}
        columnCount={WEEKDAYS.length}
        onToggle={(weekdayIndex) => field.onChange(toggleItem(field.value, weekdayIndex))}
      />
      <FieldError message={fieldState.error?.message} />
    </Section>
  );
}
