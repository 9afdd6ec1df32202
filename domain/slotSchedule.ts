import type { TimeWindow } from "./models/dateRequest";
import { SLOT_DURATION_MS } from "./models/slot";
import { addDays, type CalendarDate, convertLocalTimeToEpochMs, DAY_MS, type EpochMs } from "./time";

export const MAX_TABLE_COUNT = 30;
export const MAX_RANGE_DAY_COUNT = 90;
export const MAX_SLOT_COUNT_PER_SCHEDULE = 3000;

// A table has room for 13 start times on the day when daylight saving time ends.
export const MAX_SLOT_COUNT_PER_DAY = 13 * MAX_TABLE_COUNT;

/** Calendar dates in the venue's time zone. Both ends are included. */
export interface DateRange {
  fromDate: CalendarDate;
  toDate: CalendarDate;
}

/** One slot for each of `tableIds` at each of `times`, on each of `weekdays` in the range. */
export interface SlotSchedule extends DateRange {
  /** 0 is Sunday and 6 is Saturday. */
  weekdays: number[];
  /** Wall-clock start times, formatted `HH:mm`. */
  times: string[];
  tableIds: string[];
}

export function countRangeDays({ fromDate, toDate }: DateRange): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS + 1;
}

/** Returns the first instant of the range and the first instant after it. */
export function getRangeBounds(range: DateRange, timeZone: string): TimeWindow {
  return {
    start: convertLocalTimeToEpochMs(range.fromDate, "00:00", timeZone),
    end: convertLocalTimeToEpochMs(addDays(range.toDate, 1), "00:00", timeZone),
  };
}

export function listRangeDates(range: DateRange): CalendarDate[] {
  return Array.from({ length: countRangeDays(range) }, (_, index) => addDays(range.fromDate, index));
}

function listScheduleDates(schedule: SlotSchedule): CalendarDate[] {
  return listRangeDates(schedule).filter((date) => schedule.weekdays.includes(new Date(date).getUTCDay()));
}

/** Includes the slots that publishing skips because they are past or overlap another. */
export function countScheduleSlots(schedule: SlotSchedule): number {
  return listScheduleDates(schedule).length * schedule.times.length * schedule.tableIds.length;
}

/** Returns the start times of one table's slots in ascending order. */
export function listScheduleStartTimes(schedule: SlotSchedule, timeZone: string): EpochMs[] {
  return listScheduleDates(schedule)
    .flatMap((date) => schedule.times.map((time) => convertLocalTimeToEpochMs(date, time, timeZone)))
    .sort((left, right) => left - right);
}

/** Tells whether daily slots at two `HH:mm` times overlap, on one day or across midnight. */
export function areTimesOverlapping(leftTime: string, rightTime: string): boolean {
  const distanceMs = Math.abs(Date.parse(`1970-01-01T${leftTime}Z`) - Date.parse(`1970-01-01T${rightTime}Z`));
  return Math.min(distanceMs, DAY_MS - distanceMs) < SLOT_DURATION_MS;
}

/**
 * Returns the candidates that overlap neither an existing slot nor an earlier candidate. Candidates that are two hours
 * apart on the wall clock overlap on the night when daylight saving time starts.
 */
export function selectFreeStartTimes(candidateStartTimes: EpochMs[], existingStartTimes: EpochMs[]): EpochMs[] {
  const freeStartTimes: EpochMs[] = [];
  for (const candidate of candidateStartTimes) {
    const overlapsCandidate = (startAt: EpochMs): boolean => Math.abs(startAt - candidate) < SLOT_DURATION_MS;
    if (!existingStartTimes.some(overlapsCandidate) && !freeStartTimes.some(overlapsCandidate)) {
      freeStartTimes.push(candidate);
    }
  }
  return freeStartTimes;
}
