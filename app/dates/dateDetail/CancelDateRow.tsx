import { type ReactElement, useState } from "react";

import { ConfirmationSheet } from "@/components/ConfirmationSheet";
import { ListRow } from "@/components/ListRow";
import { Notice } from "@/components/Notice";
import { getFreeCancellationDeadline, isLateCancellation } from "@/domain/dateRules";
import { formatDateTime } from "@/domain/formatTime";
import { useAction } from "@/hooks/useAction";

import type { DateView } from "./DateView";

export function CancelDateRow({ plannedDate, otherFirstName, nowMs }: DateView): ReactElement {
  const cancellation = useAction("cancelDate");
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = (): void => setIsConfirming(false);
  const { id: dateId, venue } = plannedDate;
  const isLate = isLateCancellation(plannedDate, nowMs);
  const deadline = formatDateTime(getFreeCancellationDeadline(plannedDate), venue.timeZone);

  return (
    <>
      <ListRow
        icon="close-circle-outline"
        title="Cancel date"
        subtitle={isLate ? "It counts as a late cancellation" : `No penalty until ${deadline}`}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={closeSheet}
        title="Cancel this date?"
        message={`We’ll tell ${otherFirstName} and give the table back to ${venue.name}.`}
        confirmLabel={isLate ? "Cancel anyway" : "Cancel the date"}
        cancelLabel="Keep the date"
        task={cancellation}
        onConfirm={() => cancellation.runAction({ dateId }, { onSuccess: closeSheet })}
      >
        {isLate && (
          <Notice
            tone="primary"
            icon="alert-circle-outline"
            title="This is a late cancellation"
            message="With under 3 hours to go, it’s noted on your profile. Only you and our review team can see that."
          />
        )}
      </ConfirmationSheet>
    </>
  );
}
