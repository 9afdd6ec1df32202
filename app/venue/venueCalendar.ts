import { formatShortDate, formatTime } from "@/domain/formatTime";
import type { DateRange } from "@/domain/slotSchedule";
import { DAY_MS } from "@/domain/time";

// Calendar dates and wall-clock times have no time zone, so they are parsed and formatted in UTC.

/** How far ahead the venue's calendars go. */
export const CALENDAR_DAY_COUNT = 365;

/** Weekday indexes from Monday to Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

const SUNDAY_MS = Date.parse("1970-01-04");

const WEEKDAY_FORMATS = {
  short: new Intl.DateTimeFormat(undefined, { weekday: "short", timeZone: "UTC" }),
  long: new Intl.DateTimeFormat(undefined, { weekday: "long", timeZone: "UTC" }),
};

export function formatWeekday(weekdayIndex: number, width: "short" | "long"): string {
  return WEEKDAY_FORMATS[width].format(SUNDAY_MS + weekdayIndex * DAY_MS);
}

/** "Every day" or "Fri, Sat". */
export function formatWeekdays(weekdayIndexes: number[]): string {
  const names = WEEKDAYS.filter((index) => weekdayIndexes.includes(index)).map((index) =>
    formatWeekday(index, "short"),
  );
  return names.length === WEEKDAYS.length ? "Every day" : names.join(", ");
}

/** Formats `HH:mm` in the device's locale. */
export function formatWallClockTime(time: string): string {
  return formatTime(Date.parse(`1970-01-01T${time}Z`), "UTC");
}

/** "18:00, 20:30". */
export function formatWallClockTimes(times: string[]): string {
  return [...times].sort().map(formatWallClockTime).join(", ");
}

/** "Sat 16 Jan – Sun 14 Feb", or "Sat 16 Jan" for one day. */
export function formatDateRange({ fromDate, toDate }: DateRange): string {
  const dates = fromDate === toDate ? [fromDate] : [fromDate, toDate];
  return dates.map((date) => formatShortDate(Date.parse(date), "UTC")).join(" – ");
}
