import type { ComponentProps, ReactElement } from "react";

import type { TaskState } from "@/hooks/useAsyncTask";

import { Button } from "./Button";
import { Column } from "./Column";
import { FooterAction } from "./FooterAction";
import { Sheet } from "./Sheet";

interface ConfirmationSheetProps extends Omit<ComponentProps<typeof Sheet>, "isPending"> {
  /** States the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  /** The state of the work that `onConfirm` starts, from `useAction` or `useAsyncTask`. Omit it for local work. */
  task?: TaskState;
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
  const isPending = task?.isPending ?? false;
  const confirmProps = {
    label: confirmLabel,
    variant: isDestructive ? "danger" : "primary",
    onPress: onConfirm,
  } as const;

  function handleClose(): void {
    task?.clearError();
    onClose();
  }

  return (
    <Sheet {...sheetProps} isPending={isPending} onClose={handleClose}>
      {children}
      <Column gap="sm">
        {task ? (
          <FooterAction {...confirmProps} isPending={isPending} error={task.error} />
        ) : (
          <Button {...confirmProps} />
        )}
        <Button label={cancelLabel} variant="secondary" isDisabled={isPending} onPress={handleClose} />
      </Column>
    </Sheet>
  );
}
