import { type ReactElement, useState } from "react";
import { Share } from "react-native";

import { Row } from "@/components/Row";
import { useAdapters } from "@/contexts/AdaptersContext";
import { useShowToast } from "@/contexts/ToastContext";
import { canSetRunningLate, getCompletionTime } from "@/domain/dateRules";
import { formatLongDate, formatTime } from "@/domain/formatTime";
import { HOUR_MS } from "@/domain/time";

import { TileButton } from "../TileButton";
import type { DateView } from "./DateView";
import { RunningLateSheet } from "./RunningLateSheet";

const RUNNING_LATE_LEAD_TIME_MS = 4 * HOUR_MS;

export function DateShortcuts(view: DateView): ReactElement {
  const { plannedDate, userId, otherFirstName, nowMs } = view;
  const { calendar, crashReporter } = useAdapters();
  const showToast = useShowToast();
  const [isLateSheetOpen, setIsLateSheetOpen] = useState(false);
  const { startAt, venue } = plannedDate;
  const isStartingSoon = startAt - nowMs <= RUNNING_LATE_LEAD_TIME_MS;
  const location = `${venue.name}, ${venue.address}`;

  async function shareDate(): Promise<void> {
    const time = `${formatLongDate(startAt, venue.timeZone)} at ${formatTime(startAt, venue.timeZone)}`;
    await Share.share({ message: `I’m meeting ${otherFirstName} at ${location}, on ${time}.` });
  }

  async function addToCalendar(): Promise<void> {
    const result = await calendar.addEvent({
      title: `Date with ${otherFirstName}`,
      location,
      notes: `Table: ${plannedDate.tableName}. Check in with Candlelit when you arrive.`,
      startAt,
      endAt: getCompletionTime(plannedDate),
      timeZone: venue.timeZone,
    });
    if (result === "saved") {
      showToast("Added to your calendar.");
    } else if (result === "denied") {
      showToast("Allow calendar access in your phone’s Settings, then try again.", "danger");
    }
  }

  function reportFailure(error: unknown): void {
    crashReporter.reportError(error);
    showToast("Your phone couldn’t open that. Try again.", "danger");
  }

  return (
    <Row>
      <TileButton label="Share" icon="share-outline" onPress={() => void shareDate().catch(reportFailure)} />
      <TileButton
        label="Calendar"
        accessibilityLabel="Add to calendar"
        icon="calendar-outline"
        onPress={() => void addToCalendar().catch(reportFailure)}
      />
      {isStartingSoon && canSetRunningLate(plannedDate, userId, nowMs) && (
        <TileButton label="Running late" icon="walk-outline" onPress={() => setIsLateSheetOpen(true)} />
      )}
      <RunningLateSheet {...view} isOpen={isLateSheetOpen} onClose={() => setIsLateSheetOpen(false)} />
    </Row>
  );
}
