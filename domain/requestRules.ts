import type { DateRequest, TimeWindow } from "./models/dateRequest";
import { DAY_MS, type EpochMs, HOUR_MS } from "./time";

export const MIN_WINDOW_COUNT = 2;
export const MAX_WINDOW_COUNT = 3;
export const MIN_WINDOW_DURATION_MS = HOUR_MS;
export const MAX_WINDOW_DURATION_MS = 6 * HOUR_MS;
export const MIN_WINDOW_LEAD_TIME_MS = 6 * HOUR_MS;
export const MAX_WINDOW_LEAD_TIME_MS = 14 * DAY_MS;

const REQUEST_TIMEOUT_MS = 48 * HOUR_MS;
const MIN_SLOT_LEAD_TIME_MS = 3 * HOUR_MS;

type WindowErrorReason = "windowDurationInvalid" | "windowTooSoon" | "windowTooFar";
export type WindowListErrorReason = WindowErrorReason | "windowCountInvalid" | "windowDuplicated";

export function isSameWindow(left: TimeWindow, right: TimeWindow): boolean {
  return left.start === right.start && left.end === right.end;
}

/** Compares two lists of distinct windows, in any order. */
export function hasSameWindows(left: TimeWindow[], right: TimeWindow[]): boolean {
  return left.length === right.length && left.every((window) => right.some((other) => isSameWindow(window, other)));
}

export function hasValidDuration({ start, end }: TimeWindow): boolean {
  return end - start >= MIN_WINDOW_DURATION_MS && end - start <= MAX_WINDOW_DURATION_MS;
}

/** Returns why `window` cannot be proposed at `nowMs`, or null if it can. */
export function validateWindow(window: TimeWindow, nowMs: EpochMs): WindowErrorReason | null {
  if (!hasValidDuration(window)) {
    return "windowDurationInvalid";
  }
  if (window.start < nowMs + MIN_WINDOW_LEAD_TIME_MS) {
    return "windowTooSoon";
  }
  return window.start > nowMs + MAX_WINDOW_LEAD_TIME_MS ? "windowTooFar" : null;
}

/** Returns the first reason why a request cannot propose `windows` at `nowMs`, or null if it can. */
export function validateWindows(windows: TimeWindow[], nowMs: EpochMs): WindowListErrorReason | null {
  if (windows.length < MIN_WINDOW_COUNT || windows.length > MAX_WINDOW_COUNT) {
    return "windowCountInvalid";
  }
  if (new Set(windows.map(({ start, end }) => `${start}-${end}`)).size < windows.length) {
    return "windowDuplicated";
  }
  return windows.map((window) => validateWindow(window, nowMs)).find((reason) => reason !== null) ?? null;
}

/** The first instant at which no slot in `window` is far enough ahead to be held. */
export function getBookingDeadline(window: TimeWindow): EpochMs {
  return window.end - MIN_SLOT_LEAD_TIME_MS;
}

export function isWindowBookable(window: TimeWindow, nowMs: EpochMs): boolean {
  return nowMs < getBookingDeadline(window);
}

/** The part of `window` in which a slot that is held at `nowMs` may start. Empty from the booking deadline. */
export function getBookableRange(window: TimeWindow, nowMs: EpochMs): TimeWindow {
  return { start: Math.max(window.start, nowMs + MIN_SLOT_LEAD_TIME_MS), end: window.end };
}

export function isStartTimeBookable(startAt: EpochMs, window: TimeWindow, nowMs: EpochMs): boolean {
  const { start, end } = getBookableRange(window, nowMs);
  return start <= startAt && startAt < end;
}

/** A pending request expires after 48 hours, or earlier if its last window can no longer be booked. */
export function calculateRequestExpiry(windows: TimeWindow[], createdAt: EpochMs): EpochMs {
  return Math.min(createdAt + REQUEST_TIMEOUT_MS, Math.max(...windows.map(getBookingDeadline)));
}

/** The status at `nowMs`, which is `expired` from the deadline even if `processDeadlines` has not run yet. */
export function getEffectiveRequestStatus(request: DateRequest, nowMs: EpochMs): DateRequest["status"] {
  return request.deadlineAt !== null && request.deadlineAt <= nowMs ? "expired" : request.status;
}
