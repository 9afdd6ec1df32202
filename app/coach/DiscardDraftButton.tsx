import { type ReactElement, useState } from "react";

import { ConfirmationSheet } from "@/components/ConfirmationSheet";
import { IconButton } from "@/components/IconButton";

interface DiscardDraftButtonProps {
  onDiscard: () => void;
}

export function DiscardDraftButton({ onDiscard }: DiscardDraftButtonProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);

  function discardDraft(): void {
    closeSheet();
    onDiscard();
  }

  return (
    <>
      <IconButton icon="trash-outline" label="Discard" onPress={() => setIsSheetOpen(true)} />
      <ConfirmationSheet
        isOpen={isSheetOpen}
        onClose={closeSheet}
        title="Discard this draft?"
        message="Anything you haven’t sent for review will be lost."
        confirmLabel="Discard draft"
        cancelLabel="Keep writing"
        onConfirm={discardDraft}
      />
    </>
  );
}
