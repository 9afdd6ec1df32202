import type { ReactElement } from "react";

import { Notice } from "@/components/Notice";
import { canSetRunningLate, hasCheckedIn } from "@/domain/dateRules";

import type { DateView } from "./DateView";
import { describeDatePhase } from "./describeDatePhase";

/** Returns the delay that `memberId` announced, until they check in or check-in closes. */
function getDelayMinutes({ plannedDate, nowMs }: DateView, memberId: string): number | undefined {
  return canSetRunningLate(plannedDate, memberId, nowMs) ? plannedDate.runningLateMinutes[memberId] : undefined;
}

export function DateNotices(view: DateView): ReactElement {
  const { plannedDate, phase, userId, otherUserId, otherFirstName } = view;
  const phaseNotice = describeDatePhase(view);
  const ownDelayMinutes = getDelayMinutes(view, userId);
  const otherDelayMinutes = getDelayMinutes(view, otherUserId);

  return (
    <>
      {phaseNotice && <Notice {...phaseNotice} />}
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
