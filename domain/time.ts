import dayjs from "dayjs";
import timezonePlugin from "dayjs/plugin/timezone.js";
import utcPlugin from "dayjs/plugin/utc.js";

dayjs.extend(utcPlugin);
dayjs.extend(timezonePlugin);

/** Milliseconds since the Unix epoch. */
export type EpochMs = number;

/** A calendar date with no time zone, formatted `YYYY-MM-DD`. */
export type CalendarDate = string;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const CALENDAR_DATE_FORMAT = "YYYY-MM-DD";

export function getLocalDate(timeMs: EpochMs, timeZone: string): CalendarDate {
  return dayjs(timeMs).tz(timeZone).format(CALENDAR_DATE_FORMAT);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return dayjs.utc(date).add(dayCount, "day").format(CALENDAR_DATE_FORMAT);
}

/** Converts a wall-clock `time` (`HH:mm`) on `date` in `timeZone` to an instant. */
export function convertLocalTimeToEpochMs(date: CalendarDate, time: string, timeZone: string): EpochMs {
  return dayjs.tz(`${date} ${time}`, timeZone).valueOf();
}

/** Returns the first instant of the calendar day that follows `nowMs` in `timeZone`. */
export function getNextLocalMidnight(nowMs: EpochMs, timeZone: string): EpochMs {
  return convertLocalTimeToEpochMs(addDays(getLocalDate(nowMs, timeZone), 1), "00:00", timeZone);
}
