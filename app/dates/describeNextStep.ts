import { getCheckInWindow, getCompletionTime } from "@/domain/dateRules";
import { formatRelativeDate, formatTime, formatTimeWindow } from "@/domain/formatTime";
import type { NextStep } from "@/domain/nextStep";
import type { EpochMs } from "@/domain/time";

import { formatRemainingTime } from "./formatDateText";

export function describeNextStep(
  { kind, subject }: NextStep,
  firstName: string,
  nowMs: EpochMs,
): { title: string; subtitle: string } {
  switch (kind) {
    case "answerRequest":
      return {
        title: `${firstName} asked you out`,
        subtitle: `Answer within ${formatRemainingTime(subject.expiresAt - nowMs)}`,
      };
    case "pickTable":
      return {
        title: `Pick a table with ${firstName}`,
        subtitle:
          subject.releaseReason === null && subject.acceptedWindow !== null
            ? formatTimeWindow(subject.acceptedWindow, subject.timeZone)
            : "Your last table was released",
      };
    case "checkIn":
      return {
        title: `Check in at ${subject.venue.name}`,
        subtitle: `Open until ${formatTime(getCheckInWindow(subject).closesAt, subject.venue.timeZone)}`,
      };
    case "waitAtTable":
      return { title: `Waiting for ${firstName}`, subtitle: `You’ve arrived at ${subject.venue.name}` };
    case "order":
      return {
        title: "Order at your table",
        subtitle: `Open until ${formatTime(getCompletionTime(subject), subject.venue.timeZone)}`,
      };
    case "giveFeedback":
      return {
        title: `How was it with ${firstName}?`,
        subtitle: `${formatRelativeDate(subject.startAt, nowMs, subject.venue.timeZone)} at ${subject.venue.name}`,
      };
  }
}
