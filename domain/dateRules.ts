import type { PlannedDate } from "./models/plannedDate";
import { SLOT_DURATION_MS } from "./models/slot";
import { getOtherUserId } from "./participants";
import { type EpochMs, HOUR_MS, MINUTE_MS } from "./time";

export const HOLD_TIMEOUT_MS = 2 * HOUR_MS;
export const RUNNING_LATE_MINUTES = [5, 10, 20] as const;

const LATE_CANCELLATION_LEAD_TIME_MS = 3 * HOUR_MS;
const REMINDER_LEAD_TIME_MS = 4 * HOUR_MS;
const CHECK_IN_TOLERANCE_MS = 30 * MINUTE_MS;
const NO_SHOW_TIMEOUT_MS = 45 * MINUTE_MS;

type Scheduled = Pick<PlannedDate, "startAt">;

export function getReminderTime({ startAt }: Scheduled): EpochMs {
  return startAt - REMINDER_LEAD_TIME_MS;
}

/** The last instant at which a cancellation is not late. */
export function getFreeCancellationDeadline({ startAt }: Scheduled): EpochMs {
  return startAt - LATE_CANCELLATION_LEAD_TIME_MS;
}

/** Both bounds are inclusive. */
export function getCheckInWindow({ startAt }: Scheduled): { opensAt: EpochMs; closesAt: EpochMs } {
  return { opensAt: startAt - CHECK_IN_TOLERANCE_MS, closesAt: startAt + CHECK_IN_TOLERANCE_MS };
}

export function getNoShowTime({ startAt }: Scheduled): EpochMs {
  return startAt + NO_SHOW_TIMEOUT_MS;
}

export function getCompletionTime({ startAt }: Scheduled): EpochMs {
  return startAt + SLOT_DURATION_MS;
}

export function isHoldActive(plannedDate: PlannedDate, nowMs: EpochMs): boolean {
  return plannedDate.status === "held" && nowMs < plannedDate.holdExpiresAt;
}

/** True from `holdExpiresAt` for a hold that the venue did not answer, whether or not it has been released yet. */
export function isHoldExpired({ status, holdExpiresAt, cancellation }: PlannedDate, nowMs: EpochMs): boolean {
  return (status === "held" && holdExpiresAt <= nowMs) || cancellation?.reason === "holdExpired";
}

/** True for a held date, and a confirmed one before its no-show time. Only these can be cancelled or released. */
export function isDateUpcoming(plannedDate: PlannedDate, nowMs: EpochMs): boolean {
  return plannedDate.status === "held" || (plannedDate.status === "confirmed" && nowMs < getNoShowTime(plannedDate));
}

/** Whether a date at `startAt` would overlap any of `plannedDates`. An expired hold does not count. */
export function overlapsAnyDate(startAt: EpochMs, plannedDates: PlannedDate[], nowMs: EpochMs): boolean {
  return plannedDates.some(
    (plannedDate) => Math.abs(plannedDate.startAt - startAt) < SLOT_DURATION_MS && !isHoldExpired(plannedDate, nowMs),
  );
}

export function hasCheckedIn({ memberIds, checkinA, checkinB }: PlannedDate, userId: string): boolean {
  return (memberIds[0] === userId ? checkinA : checkinB) !== null;
}

export function isCheckInOpen(plannedDate: PlannedDate, nowMs: EpochMs): boolean {
  const { opensAt, closesAt } = getCheckInWindow(plannedDate);
  return plannedDate.status === "confirmed" && opensAt <= nowMs && nowMs <= closesAt;
}

export function canCancelDate(plannedDate: PlannedDate, userId: string, nowMs: EpochMs): boolean {
  return isDateUpcoming(plannedDate, nowMs) && !hasCheckedIn(plannedDate, getOtherUserId(plannedDate, userId));
}

/** A cancellation is late strictly under 3 hours before the start, unless the hold has already expired. */
export function isLateCancellation(plannedDate: PlannedDate, nowMs: EpochMs): boolean {
  return nowMs > getFreeCancellationDeadline(plannedDate) && !isHoldExpired(plannedDate, nowMs);
}

export function canSetRunningLate(plannedDate: PlannedDate, userId: string, nowMs: EpochMs): boolean {
  const { closesAt } = getCheckInWindow(plannedDate);
  return plannedDate.status === "confirmed" && nowMs <= closesAt && !hasCheckedIn(plannedDate, userId);
}
