import type { ComponentProps } from "react";

import type { Notice } from "@/components/Notice";
import { getCheckInWindow } from "@/domain/dateRules";
import { formatTime } from "@/domain/formatTime";

import { RELEASE_TITLES } from "../releaseMessages";
import type { DateView } from "./DateView";

/** Returns null for a phase that the ticket and the next step already explain. */
export function describeDatePhase({
  plannedDate,
  phase,
  otherFirstName,
}: DateView): ComponentProps<typeof Notice> | null {
  const closingTime = formatTime(getCheckInWindow(plannedDate).closesAt, plannedDate.venue.timeZone);

  switch (phase) {
    case "held":
    case "confirmed":
    case "checkInOpen":
    case "completed":
      return null;
    case "waitingForOther":
      return {
        tone: "primary",
        icon: "hourglass-outline",
        title: `Waiting for ${otherFirstName}`,
        message: `You’re checked in. They have until ${closingTime} to scan the code.`,
      };
    case "checkInClosed":
      return {
        title: `Check-in closed at ${closingTime}`,
        message: "This date will be marked as missed, and no chat opens.",
      };
    case "checkedIn":
      return {
        tone: "success",
        icon: "checkmark-circle-outline",
        title: "You’re both here",
        message: "Enjoy yourselves. Photos clear and your chat opens after the date.",
      };
    case "noShowBySelf":
      return {
        title: "You missed this date",
        message: `${otherFirstName} checked in and you didn’t, so no chat opens.`,
      };
    case "noShowByOther":
      return {
        title: `${otherFirstName} didn’t check in`,
        message: "We’re sorry. No chat opens, and this doesn’t count towards your planned dates.",
      };
    case "noShowByBoth":
      return { title: "Neither of you checked in", message: "The date was marked as missed, so no chat opens." };
    case "cancelledBySelf":
      return { title: "You cancelled this date", message: `We’ve told ${otherFirstName} and the venue.` };
    case "cancelledByOther":
      return {
        title: `${otherFirstName} cancelled this date`,
        message: "We’re sorry. It doesn’t count towards your planned dates.",
      };
    case "venueDeclined":
    case "venueCancelled":
    case "holdExpired":
      return {
        tone: "primary",
        title: RELEASE_TITLES[phase],
        message: "The table was released, at no cost to either of you.",
      };
  }
}
