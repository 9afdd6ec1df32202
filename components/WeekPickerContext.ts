import { createContext } from "react";

import type { CalendarDate } from "@/domain/time";

export interface WeekPickerProps {
  selectedDate: CalendarDate;
  /** Also the first day of every week that is shown. */
  minDate: CalendarDate;
  maxDate: CalendarDate;
  onSelectDate: (date: CalendarDate) => void;
  /** Days that show a dot. */
  markedDates?: CalendarDate[];
}

/** `WeekCalendar` memoizes its days and passes them no custom props, so they read the picker's state from here. */
export const WeekPickerContext = createContext<(WeekPickerProps & { weekStartDate: CalendarDate }) | null>(null);
