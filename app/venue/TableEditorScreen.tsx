import { type ReactElement, useState } from "react";
import { useWatch } from "react-hook-form";

import { ConfirmationSheet } from "@/components/ConfirmationSheet";
import { FooterAction } from "@/components/FooterAction";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Screen } from "@/components/Screen";
import { TableNameCard } from "@/components/TableNameCard";
import { UnsavedChangesGuard } from "@/components/UnsavedChangesGuard";
import { useShowToast } from "@/contexts/ToastContext";
import { useAction } from "@/hooks/useAction";

import type { ScreenProps } from "../navigation/routes";
import { TableNameField } from "./TableNameField";
import { useTableForm } from "./useTableForm";

export function TableEditorScreen({ route }: ScreenProps<"TableEditor">): ReactElement {
  const { tableId, name } = route.params;
  const showToast = useShowToast();
  const removal = useAction("removeTable");
  const [isRemovalOpen, setIsRemovalOpen] = useState(false);
  const [isSaved, setIsSaved] = useState(false);

  function finishEditing(toastMessage: string): void {
    showToast(toastMessage);
    setIsRemovalOpen(false);
    setIsSaved(true);
  }

  const form = useTableForm({ id: tableId, name }, () => finishEditing("Table renamed."));
  const typedName = useWatch({ control: form.control, name: "name" });

  return (
    <Screen
      title="Edit table"
      footer={
        <FooterAction
          label="Save name"
          onPress={form.submitForm}
          isPending={form.isPending}
          isDisabled={!form.isDirty}
        />
      }
    >
      <TableNameCard overline="Table for two" tableName={typedName.trim() || name} />
      <TableNameField form={form} label="Name" hint="Upcoming bookings get the new name too." />
      <ListGroup>
        <ListRow icon="trash-outline" title="Remove this table" isDestructive onPress={() => setIsRemovalOpen(true)} />
      </ListGroup>
      <ConfirmationSheet
        isOpen={isRemovalOpen}
        onClose={() => setIsRemovalOpen(false)}
        title={`Remove ${name}?`}
        message="All of its open slots go with it. A table with bookings stays until they’re over or cancelled."
        confirmLabel="Remove table"
        onConfirm={() => removal.runAction({ tableId }, { onSuccess: () => finishEditing("Table removed.") })}
        task={removal}
      />
      <UnsavedChangesGuard hasUnsavedChanges={form.isDirty} isSaved={isSaved} />
    </Screen>
  );
}
