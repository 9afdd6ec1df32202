import { type ReactElement, useState } from "react";
import { type Control, useController } from "react-hook-form";

import { Button } from "@/components/Button";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Sheet } from "@/components/Sheet";
import { formatCount } from "@/domain/formatCount";
import { countRangeDays, type DateRange, MAX_RANGE_DAY_COUNT, type SlotSchedule } from "@/domain/slotSchedule";
import { addDays, type CalendarDate } from "@/domain/time";

import { RangeCalendar } from "./RangeCalendar";
import { ToggleGrid } from "./ToggleGrid";
import { formatDateRange } from "./venueCalendar";

const PRESET_OPTIONS = [7, 30, MAX_RANGE_DAY_COUNT].map((value) => ({ value, label: formatCount(value, "day") }));

interface DateRangeFieldProps {
  control: Control<SlotSchedule>;
  today: CalendarDate;
}

export function DateRangeField({ control, today }: DateRangeFieldProps): ReactElement {
  const { field: fromField } = useController({ control, name: "fromDate" });
  const { field: toField } = useController({ control, name: "toDate" });
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const range = { fromDate: fromField.value, toDate: toField.value };
  const dayCountLabel = formatCount(countRangeDays(range), "day");
  const closeCalendar = (): void => setIsCalendarOpen(false);

  function setRange({ fromDate, toDate }: DateRange): void {
    fromField.onChange(fromDate);
    toField.onChange(toDate);
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="calendar-outline"
          title={formatDateRange(range)}
          subtitle={`${dayCountLabel} · Change dates`}
          onPress={() => setIsCalendarOpen(true)}
        />
      </ListGroup>
      <Sheet
        isOpen={isCalendarOpen}
        onClose={closeCalendar}
        title={formatDateRange(range)}
        message="Tap the first day, then the last."
      >
        <ToggleGrid
          role="radio"
          options={PRESET_OPTIONS}
          selectedValues={[countRangeDays(range)]}
          columnCount={PRESET_OPTIONS.length}
          onToggle={(dayCount) => toField.onChange(addDays(range.fromDate, dayCount - 1))}
        />
        <RangeCalendar range={range} today={today} onChange={setRange} />
        <Button label="Use these dates" detail={dayCountLabel} onPress={closeCalendar} />
      </Sheet>
    </>
  );
}
