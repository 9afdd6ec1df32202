import { type ReactElement, useState } from "react";

import { ConfirmationSheet } from "@/components/ConfirmationSheet";
import { RadioList } from "@/components/RadioList";
import { getCheckInWindow, RUNNING_LATE_MINUTES } from "@/domain/dateRules";
import { formatTime } from "@/domain/formatTime";
import { useAction } from "@/hooks/useAction";

import type { DateView } from "./DateView";

const OPTIONS = RUNNING_LATE_MINUTES.map((value) => ({ value, title: `${value} minutes` }));

interface RunningLateSheetProps extends DateView {
  isOpen: boolean;
  onClose: () => void;
}

export function RunningLateSheet({
  plannedDate,
  otherFirstName,
  isOpen,
  onClose,
}: RunningLateSheetProps): ReactElement {
  const announcement = useAction("setRunningLate");
  const [minutes, setMinutes] = useState<(typeof RUNNING_LATE_MINUTES)[number]>(RUNNING_LATE_MINUTES[0]);
  const closingTime = formatTime(getCheckInWindow(plannedDate).closesAt, plannedDate.venue.timeZone);

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      onClose={onClose}
      title="How late will you be?"
      message={`We’ll tell ${otherFirstName} and the venue. Check-in still closes at ${closingTime}.`}
      confirmLabel="Let them know"
      isDestructive={false}
      task={announcement}
      onConfirm={() => announcement.runAction({ dateId: plannedDate.id, minutes }, { onSuccess: onClose })}
    >
      <RadioList label="Delay" options={OPTIONS} selectedValue={minutes} onChange={setMinutes} />
    </ConfirmationSheet>
  );
}
