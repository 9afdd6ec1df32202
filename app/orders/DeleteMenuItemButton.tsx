import { type ReactElement, useState } from "react";

import { ConfirmationSheet } from "@/components/ConfirmationSheet";
import { IconButton } from "@/components/IconButton";
import { useAdapters } from "@/contexts/AdaptersContext";
import type { MenuItem } from "@/domain/models/order";
import { useAsyncTask } from "@/hooks/useAsyncTask";

interface DeleteMenuItemButtonProps {
  menuItem: MenuItem;
  onDeleted: () => void;
}

export function DeleteMenuItemButton({ menuItem, onDeleted }: DeleteMenuItemButtonProps): ReactElement {
  const { backend } = useAdapters();
  const deletion = useAsyncTask();
  const [isOpen, setIsOpen] = useState(false);

  function handleDeleted(): void {
    setIsOpen(false);
    onDeleted();
  }

  return (
    <>
      <IconButton icon="trash-outline" label="Delete item" color="danger" onPress={() => setIsOpen(true)} />
      <ConfirmationSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={`Delete ${menuItem.name}?`}
        message="It leaves your menu for good. Paid orders keep it. If it’s only off tonight, mark it sold out instead."
        confirmLabel="Delete"
        onConfirm={() =>
          deletion.runTask(() => backend.deleteDocument("menuItems", menuItem.id), { onSuccess: handleDeleted })
        }
        task={deletion}
      />
    </>
  );
}
