import { type ReactElement, useState } from "react";

import { Button } from "@/components/Button";
import { Column } from "@/components/Column";
import { IconButton } from "@/components/IconButton";
import { Sheet } from "@/components/Sheet";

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
      <Sheet
        isOpen={isSheetOpen}
        onClose={closeSheet}
        title="Discard this draft?"
        message="Anything you haven’t sent for review will be lost."
      >
        <Column gap="sm">
          <Button label="Discard draft" variant="danger" onPress={discardDraft} />
          <Button label="Keep writing" variant="secondary" onPress={closeSheet} />
        </Column>
      </Sheet>
    </>
  );
}
