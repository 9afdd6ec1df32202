import { getCheckInWindow } from "@/domain/dateRules";
import { formatTime } from "@/domain/formatTime";
import { getOtherNameAsSubject } from "@/domain/formerMembers";

import { RELEASE_TITLES } from "../releaseMessages";
import type { DateView } from "./DateView";

/** Explains why a date did not take place. Returns null for every other phase. */
export function describeDateEnding({
  plannedDate,
  phase,
  userId,
  otherFirstName,
}: DateView): { title: string; message: string } | null {
  const subjectName = getOtherNameAsSubject(plannedDate, userId);

  switch (phase) {
    case "checkInClosed":
      return {
        title: `Check-in closed at ${formatTime(getCheckInWindow(plannedDate).closesAt, plannedDate.venue.timeZone)}`,
        message: "This date will be marked as missed, and no chat opens.",
      };
    case "noShowBySelf":
      return {
        title: "You missed this date",
        message: `${subjectName} checked in and you didn’t, so no chat opens.`,
      };
    case "noShowByOther":
      return {
        title: `${subjectName} didn’t check in`,
        message: "We’re sorry. No chat opens, and this doesn’t count towards your planned dates.",
      };
    case "noShowByBoth":
      return { title: "Neither of you checked in", message: "The date was marked as missed, so no chat opens." };
    case "cancelledBySelf":
      return { title: "You cancelled this date", message: `We’ve told ${otherFirstName} and the venue.` };
    case "cancelledByOther":
      return {
        title: `${subjectName} cancelled this date`,
        message: "We’re sorry. It doesn’t count towards your planned dates.",
      };
    case "venueDeclined":
    case "venueCancelled":
    case "holdExpired":
      return { title: RELEASE_TITLES[phase], message: "It doesn’t count against either of you." };
    default:
      return null;
  }
}
