import {
  getCheckInWindow,
  getCompletionTime,
  getNoShowTime,
  hasCheckedIn,
  isCheckInOpen,
  isHoldActive,
} from "./dateRules";
import type { PlannedDate, ReleaseReason } from "./models/plannedDate";
import { getOtherUserId } from "./participants";
import type { EpochMs } from "./time";

/** A date's status as one member sees it at one instant. */
export type DatePhase =
  | "held"
  | "confirmed"
  | "checkInOpen"
  | "waitingForOther"
  | "checkInClosed"
  | "checkedIn"
  | "completed"
  | "noShowBySelf"
  | "noShowByOther"
  | "noShowByBoth"
  | "cancelledBySelf"
  | "cancelledByOther"
  | ReleaseReason;

function getNoShowPhase(plannedDate: PlannedDate, userId: string): DatePhase {
  if (hasCheckedIn(plannedDate, userId)) {
    return "noShowByOther";
  }
  return hasCheckedIn(plannedDate, getOtherUserId(plannedDate, userId)) ? "noShowBySelf" : "noShowByBoth";
}

function getConfirmedPhase(plannedDate: PlannedDate, userId: string, nowMs: EpochMs): DatePhase {
  if (nowMs >= getNoShowTime(plannedDate)) {
    return getNoShowPhase(plannedDate, userId);
  }
  if (hasCheckedIn(plannedDate, userId)) {
    return "waitingForOther";
  }
  if (isCheckInOpen(plannedDate, nowMs)) {
    return "checkInOpen";
  }
  return nowMs < getCheckInWindow(plannedDate).opensAt ? "confirmed" : "checkInClosed";
}

function getCancelledPhase({ cancellation }: PlannedDate, userId: string): DatePhase {
  if (cancellation !== null && cancellation.reason !== "memberCancelled") {
    return cancellation.reason;
  }
  return cancellation?.cancelledBy === userId ? "cancelledBySelf" : "cancelledByOther";
}

/** A deadline takes effect at `nowMs`, even if `processDeadlines` has not run yet or the date comes from the cache. */
export function getDatePhase(plannedDate: PlannedDate, userId: string, nowMs: EpochMs): DatePhase {
  switch (plannedDate.status) {
    case "held":
      return isHoldActive(plannedDate, nowMs) ? "held" : "holdExpired";
    case "confirmed":
      return getConfirmedPhase(plannedDate, userId, nowMs);
    case "checkedIn":
      return nowMs < getCompletionTime(plannedDate) ? "checkedIn" : "completed";
    case "completed":
      return "completed";
    case "noShow":
      return getNoShowPhase(plannedDate, userId);
    case "cancelled":
      return getCancelledPhase(plannedDate, userId);
  }
}
