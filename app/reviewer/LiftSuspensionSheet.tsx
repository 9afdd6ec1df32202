import type { ReactElement } from "react";

import { ConfirmationSheet } from "@/components/ConfirmationSheet";
import { useShowToast } from "@/contexts/ToastContext";
import type { Suspension } from "@/domain/models/review";
import { useAction } from "@/hooks/useAction";

import { formatSuspendedName } from "./formatSuspendedName";

interface LiftSuspensionSheetProps {
  suspension: Suspension;
  onClose: () => void;
}

export function LiftSuspensionSheet({ suspension, onClose }: LiftSuspensionSheetProps): ReactElement {
  const showToast = useShowToast();
  const liftSuspension = useAction("liftSuspension");

  function handleLifted(): void {
    showToast("Suspension lifted.");
    onClose();
  }

  return (
    <ConfirmationSheet
      isOpen
      onClose={onClose}
      title={`Lift the suspension of ${formatSuspendedName(suspension)}?`}
      message="Their profile, listings and chats come back at once. Cancelled dates stay cancelled."
      confirmLabel="Yes, lift it"
      onConfirm={() => liftSuspension.runAction({ userId: suspension.userId }, { onSuccess: handleLifted })}
      task={liftSuspension}
      isDestructive={false}
    />
  );
}
