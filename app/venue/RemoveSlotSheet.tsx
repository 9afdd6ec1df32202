import type { ReactElement } from "react";

import { ConfirmationSheet } from "@/components/ConfirmationSheet";
import { useShowToast } from "@/contexts/ToastContext";
import { formatLongDate, formatTime } from "@/domain/formatTime";
import type { Slot } from "@/domain/models/slot";
import { useAction } from "@/hooks/useAction";

interface RemoveSlotSheetProps {
  slot: Slot;
  tableName: string;
  timeZone: string;
  onClose: () => void;
}

export function RemoveSlotSheet({ slot, tableName, timeZone, onClose }: RemoveSlotSheetProps): ReactElement {
  const showToast = useShowToast();
  const removal = useAction("removeSlot");
  const startLabel = `${formatTime(slot.startAt, timeZone)} on ${formatLongDate(slot.startAt, timeZone)}`;

  function handleRemoved(): void {
    showToast("Slot removed.");
    onClose();
  }

  return (
    <ConfirmationSheet
      isOpen
      onClose={onClose}
      title="Remove this slot?"
      message={`Nobody will be able to book ${tableName} at ${startLabel}. You can publish it again later.`}
      confirmLabel="Remove slot"
      cancelLabel="Keep it open"
      onConfirm={() => removal.runAction({ slotId: slot.id }, { onSuccess: handleRemoved })}
      task={removal}
    />
  );
}
