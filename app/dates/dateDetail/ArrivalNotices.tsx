import type { ReactElement } from "react";

import { CompanionBubble } from "@/components/CompanionBubble";
import { Notice } from "@/components/Notice";
import { canSetRunningLate, getCheckInWindow, hasCheckedIn } from "@/domain/dateRules";
import { formatTime } from "@/domain/formatTime";

import type { DateView } from "./DateView";

/** Returns the delay that `memberId` announced, until they check in or check-in closes. */
function getDelayMinutes({ plannedDate, nowMs }: DateView, memberId: string): number | undefined {
  return canSetRunningLate(plannedDate, memberId, nowMs) ? plannedDate.runningLateMinutes[memberId] : undefined;
}

/** Who has arrived, and who is running late. */
export function ArrivalNotices(view: DateView): ReactElement {
  const { plannedDate, phase, userId, otherUserId, otherFirstName } = view;
  const closingTime = formatTime(getCheckInWindow(plannedDate).closesAt, plannedDate.venue.timeZone);
  const ownDelayMinutes = getDelayMinutes(view, userId);
  const otherDelayMinutes = getDelayMinutes(view, otherUserId);

  return (
    <>
      {phase === "checkedIn" && <CompanionBubble text="You’re both here. Enjoy it: your chat opens after the date." />}
      {phase === "waitingForOther" && (
        <Notice
          tone="primary"
          icon="hourglass-outline"
          title={`Waiting for ${otherFirstName}`}
          message={`You’re checked in. They have until ${closingTime} to scan the code.`}
        />
      )}
      {phase === "checkInOpen" && hasCheckedIn(plannedDate, otherUserId) && (
        <Notice
          tone="success"
          icon="checkmark-circle-outline"
          message={`${otherFirstName} has arrived and is waiting for you.`}
        />
      )}
      {otherDelayMinutes !== undefined && (
        <Notice
          tone="primary"
          icon="walk-outline"
          message={`${otherFirstName} is running ${otherDelayMinutes} minutes late.`}
        />
      )}
      {ownDelayMinutes !== undefined && (
        <Notice
          icon="walk-outline"
          message={`${otherFirstName} and the venue know you’re ${ownDelayMinutes} minutes late.`}
        />
      )}
    </>
  );
}
