import type { TimeWindow } from "./models/dateRequest";
import { addDays, type EpochMs, getLocalDate, MINUTE_MS } from "./time";

// Every formatter uses the device's locale. An omitted `timeZone` means the device's time zone.

export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** "19:30" or "7:30 PM". */
export function formatTime(timeMs: EpochMs, timeZone?: string): string {
  return new Intl.DateTimeFormat(undefined, { hour: "numeric", minute: "2-digit", timeZone }).format(timeMs);
}

/** "Sat 16 Jan". */
export function formatShortDate(timeMs: EpochMs, timeZone?: string): string {
  const options = { weekday: "short", day: "numeric", month: "short", timeZone } as const;
  return new Intl.DateTimeFormat(undefined, options).format(timeMs);
}

/** "Saturday 16 January". */
export function formatLongDate(timeMs: EpochMs, timeZone?: string): string {
  const options = { weekday: "long", day: "numeric", month: "long", timeZone } as const;
  return new Intl.DateTimeFormat(undefined, options).format(timeMs);
}

/** "16 January 2027". */
export function formatDateWithYear(timeMs: EpochMs, timeZone?: string): string {
  const options = { day: "numeric", month: "long", year: "numeric", timeZone } as const;
  return new Intl.DateTimeFormat(undefined, options).format(timeMs);
}

/** "Today", "Tomorrow", "Yesterday" or "Sat 16 Jan". */
export function formatRelativeDate(timeMs: EpochMs, nowMs: EpochMs, timeZone = getDeviceTimeZone()): string {
  const today = getLocalDate(nowMs, timeZone);
  const labelsByDate = { [addDays(today, -1)]: "Yesterday", [today]: "Today", [addDays(today, 1)]: "Tomorrow" };
  return labelsByDate[getLocalDate(timeMs, timeZone)] ?? formatShortDate(timeMs, timeZone);
}

/** "Sat 16 Jan · 19:30". */
export function formatDateTime(timeMs: EpochMs, timeZone?: string): string {
  return `${formatShortDate(timeMs, timeZone)} · ${formatTime(timeMs, timeZone)}`;
}

/** "Sat 16 Jan · 18:00–21:00". */
export function formatTimeWindow({ start, end }: TimeWindow, timeZone?: string): string {
  return `${formatDateTime(start, timeZone)}–${formatTime(end, timeZone)}`;
}

/** "hh:mm", rounded up, so that "00:00" shows only once the time has run out. */
export function formatCountdown(remainingMs: number): string {
  const minuteCount = Math.max(0, Math.ceil(remainingMs / MINUTE_MS));
  const hours = String(Math.floor(minuteCount / 60)).padStart(2, "0");
  const minutes = String(minuteCount % 60).padStart(2, "0");
  return `${hours}:${minutes}`;
}
