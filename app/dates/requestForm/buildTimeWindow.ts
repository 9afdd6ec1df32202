import type { TimeWindow } from "@/domain/models/dateRequest";
import { type CalendarDate, convertLocalTimeToEpochMs, HOUR_MS } from "@/domain/time";

/** `startHour` is a wall-clock time on `date`, such as 19.5 for 19:30. The window can end on the next day. */
export function buildTimeWindow(
  date: CalendarDate,
  startHour: number,
  durationHours: number,
  timeZone: string,
): TimeWindow {
  const startTime = [Math.floor(startHour), (startHour % 1) * 60]
    .map((part) => String(part).padStart(2, "0"))
    .join(":");
  const start = convertLocalTimeToEpochMs(date, startTime, timeZone);
  return { start, end: start + durationHours * HOUR_MS };
}
