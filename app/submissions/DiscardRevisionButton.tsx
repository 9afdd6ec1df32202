import { type ReactElement, useState } from "react";

import { Button } from "@/components/Button";
import { ConfirmationSheet } from "@/components/ConfirmationSheet";
import { useAction } from "@/hooks/useAction";

interface DiscardRevisionButtonProps {
  submissionId: string;
}

export function DiscardRevisionButton({ submissionId }: DiscardRevisionButtonProps): ReactElement {
  const discardRevision = useAction("discardRevision");
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <>
      <Button label="Discard this edit" variant="secondary" onPress={() => setIsSheetOpen(true)} />
      <ConfirmationSheet
        isOpen={isSheetOpen}
        onClose={closeSheet}
        title="Discard this edit?"
        message="Your changes will be lost. The approved version stays as it is."
        confirmLabel="Discard edit"
        cancelLabel="Keep it"
        onConfirm={() => discardRevision.runAction({ submissionId }, { onSuccess: closeSheet })}
        task={discardRevision}
      />
    </>
  );
}
