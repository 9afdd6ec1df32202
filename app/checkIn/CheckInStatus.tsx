import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { EmptyState } from "@/components/EmptyState";
import { EmptyTableIllustration } from "@/components/illustrations/EmptyTableIllustration";
import { TableClockIllustration } from "@/components/illustrations/TableClockIllustration";
import { UnlitCandleIllustration } from "@/components/illustrations/UnlitCandleIllustration";
import { TableNameCard } from "@/components/TableNameCard";
import { useUser } from "@/contexts/UserContext";
import type { DatePhase } from "@/domain/datePhase";
import { getCheckInWindow } from "@/domain/dateRules";
import { formatCountdown, formatLongDate, formatTime } from "@/domain/formatTime";
import type { PlannedDate } from "@/domain/models/plannedDate";
import { getOtherFirstName } from "@/domain/participants";
import { DAY_MS, type EpochMs } from "@/domain/time";

import { PairPresence } from "./PairPresence";

interface CheckInStatusProps {
  phase: Exclude<DatePhase, "checkInOpen">;
  plannedDate: PlannedDate;
  nowMs: EpochMs;
}

export function CheckInStatus({ phase, plannedDate, nowMs }: CheckInStatusProps): ReactElement {
  const otherName = getOtherFirstName(plannedDate, useUser().id);
  const { name: venueName, timeZone } = plannedDate.venue;
  const { opensAt, closesAt } = getCheckInWindow(plannedDate);
  const closingTime = formatTime(closesAt, timeZone);

  const missedContent = {
    illustration: <UnlitCandleIllustration />,
    title: "You missed this date",
    message: `You didn’t check in by ${closingTime}, so no chat opens.`,
  };
  const cancelledContent = {
    illustration: <UnlitCandleIllustration />,
    title: "No table is booked",
    message: `Your booking at ${venueName} was cancelled, so there’s no need to check in.`,
  };
  const contentByPhase = {
    held: {
      illustration: <TableClockIllustration />,
      title: "Not confirmed yet",
      message: `You can check in on the day, once ${venueName} has confirmed.`,
    },
    confirmed: {
      illustration: <TableClockIllustration />,
      title: `Check-in opens at ${formatTime(opensAt, timeZone)}`,
      message: `Scan the table code at ${venueName} on ${formatLongDate(opensAt, timeZone)}, any time until ${closingTime}.`,
    },
    waitingForOther: {
      illustration: <PairPresence plannedDate={plannedDate} />,
      title: "You’re checked in",
      message: `We’ve told ${otherName}, who has until ${closingTime} to check in.`,
    },
    checkedIn: {
      illustration: <PairPresence plannedDate={plannedDate} />,
      title: "You’re both here",
      message: "Order when you’re ready, then put the phone away and enjoy it.",
    },
    completed: {
      illustration: <EmptyTableIllustration />,
      title: "This date has finished",
      message: `You both checked in at ${venueName}.`,
    },
    checkInClosed: {
      illustration: <UnlitCandleIllustration />,
      title: "Check-in has closed",
      message: `It was open until ${closingTime}, half an hour after your table was due.`,
    },
    noShowBySelf: missedContent,
    noShowByBoth: missedContent,
    noShowByOther: {
      illustration: <UnlitCandleIllustration />,
      title: `${otherName} didn’t check in`,
      message: "We’re sorry. You did your part, so this one won’t count towards your dates this week.",
    },
    cancelledBySelf: cancelledContent,
    cancelledByOther: cancelledContent,
    venueDeclined: cancelledContent,
    venueCancelled: cancelledContent,
    holdExpired: cancelledContent,
  };

  return (
    <EmptyState {...contentByPhase[phase]}>
      {phase === "confirmed" && opensAt - nowMs < DAY_MS && (
        <AppText variant="title" color="primary">
          {formatCountdown(opensAt - nowMs)} to go
        </AppText>
      )}
      {(phase === "waitingForOther" || phase === "checkedIn") && (
        <TableNameCard overline={`Your table at ${venueName}`} tableName={plannedDate.tableName} />
      )}
    </EmptyState>
  );
}
