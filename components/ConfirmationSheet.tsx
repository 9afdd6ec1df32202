import type { ComponentProps, ReactElement } from "react";

import type { TaskState } from "@/hooks/useAsyncTask";

import { Button } from "./Button";
import { Column } from "./Column";
import { FooterAction } from "./FooterAction";
import { Sheet } from "./Sheet";

interface ConfirmationSheetProps extends ComponentProps<typeof Sheet> {
  /** States the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  /** The state of the work that `onConfirm` starts, from `useAction` or `useAsyncTask`. */
  task: TaskState;
  isDestructive?: boolean;
}

export function ConfirmationSheet({
  confirmLabel,
  cancelLabel = "Not now",
  onConfirm,
  onClose,
  task,
  isDestructive = true,
  children,
  ...sheetProps
}: ConfirmationSheetProps): ReactElement {
  function handleClose(): void {
    task.clearError();
    onClose();
  }

  return (
    <Sheet {...sheetProps} onClose={handleClose}>
      {children}
      <Column gap="sm">
        <FooterAction
          label={confirmLabel}
          variant={isDestructive ? "danger" : "primary"}
          onPress={onConfirm}
          isPending={task.isPending}
          error={task.error}
        />
        <Button label={cancelLabel} variant="secondary" onPress={handleClose} />
      </Column>
    </Sheet>
  );
}
