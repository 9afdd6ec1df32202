import { type ReactElement, useState } from "react";
import { type Control, useController } from "react-hook-form";

import { AppText } from "@/components/AppText";
import { FieldError } from "@/components/FieldError";
import { Section } from "@/components/Section";
import { SegmentedControl } from "@/components/SegmentedControl";
import { areTimesOverlapping, type SlotSchedule } from "@/domain/slotSchedule";
import { toggleItem } from "@/domain/toggleItem";

import { ToggleGrid } from "./ToggleGrid";
import { formatWallClockTime, formatWallClockTimes } from "./venueCalendar";

const HOURS_BY_PERIOD = {
  morning: ["06", "07", "08", "09", "10", "11"],
  afternoon: ["12", "13", "14", "15", "16", "17"],
  evening: ["18", "19", "20", "21", "22", "23"],
  night: ["00", "01", "02", "03", "04", "05"],
};

type Period = keyof typeof HOURS_BY_PERIOD;

const PERIOD_OPTIONS: { value: Period; label: string }[] = [
  { value: "morning", label: "Morning" },
  { value: "afternoon", label: "Day" },
  { value: "evening", label: "Evening" },
  { value: "night", label: "Night" },
];

interface StartTimesFieldProps {
  control: Control<SlotSchedule>;
}

export function StartTimesField({ control }: StartTimesFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: "times" });
  const [period, setPeriod] = useState<Period>("evening");
  const options = HOURS_BY_PERIOD[period]
    .flatMap((hour) => [`${hour}:00`, `${hour}:30`])
    .map((time) => ({
      value: time,
      label: formatWallClockTime(time),
      isDisabled: field.value.some((selectedTime) => selectedTime !== time && areTimesOverlapping(selectedTime, time)),
    }));

  return (
    <Section title={field.value.length === 0 ? "Start times" : `Start times · ${formatWallClockTimes(field.value)}`}>
      <SegmentedControl options={PERIOD_OPTIONS} selectedValue={period} onChange={setPeriod} />
      <ToggleGrid
        options={options}
        selectedValues={field.value}
        columnCount={4}
        onToggle={(time) => field.onChange(toggleItem(field.value, time))}
      />
      <FieldError message={fieldState.error?.message} />
      <AppText variant="caption" color="textMuted">
        {period === "night"
          ? "These are the early hours of each day you chose."
          : "Each slot is one table for two hours."}
      </AppText>
    </Section>
  );
}
