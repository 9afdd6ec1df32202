import type { Tone } from "@/constants/tones";
import type { DatePhase } from "@/domain/datePhase";
import type { RequestPhase } from "@/domain/requestPhase";

export interface PhaseBadge {
  label: string;
  tone: Tone;
}

export const DATE_PHASE_BADGES: Record<DatePhase, PhaseBadge> = {
  held: { label: "Held", tone: "primary" },
  confirmed: { label: "Confirmed", tone: "success" },
  checkInOpen: { label: "Confirmed", tone: "success" },
  waitingForOther: { label: "Arrived", tone: "primary" },
  checkInClosed: { label: "Missed", tone: "danger" },
  checkedIn: { label: "Checked in", tone: "success" },
  completed: { label: "Completed", tone: "accent" },
  noShowBySelf: { label: "Missed", tone: "danger" },
  noShowByOther: { label: "No-show", tone: "danger" },
  noShowByBoth: { label: "Missed", tone: "danger" },
  cancelledBySelf: { label: "Cancelled", tone: "neutral" },
  cancelledByOther: { label: "Cancelled", tone: "neutral" },
  venueDeclined: { label: "Released", tone: "neutral" },
  venueCancelled: { label: "Released", tone: "neutral" },
  holdExpired: { label: "Released", tone: "neutral" },
};

export const REQUEST_PHASE_BADGES: Record<RequestPhase, PhaseBadge> = {
  received: { label: "Your turn", tone: "primary" },
  sent: { label: "Sent", tone: "accent" },
  needsTable: { label: "Pick a table", tone: "primary" },
  hasDate: { label: "Accepted", tone: "success" },
  declined: { label: "Declined", tone: "neutral" },
  expired: { label: "Expired", tone: "neutral" },
  cancelled: { label: "Cancelled", tone: "neutral" },
};
