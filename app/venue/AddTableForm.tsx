import { randomUUID } from "expo-crypto";
import { type ReactElement, useState } from "react";

import { FooterAction } from "@/components/FooterAction";
import { UnsavedChangesGuard } from "@/components/UnsavedChangesGuard";
import { useShowToast } from "@/contexts/ToastContext";

import { TableNameField } from "./TableNameField";
import { useTableForm } from "./useTableForm";

export function AddTableForm(): ReactElement {
  const showToast = useShowToast();
  // The id outlives a failed call, so that a retry cannot add the table twice.
  const [tableId, setTableId] = useState(() => randomUUID());
  const form = useTableForm({ id: tableId, name: "" }, handleAdded);

  function handleAdded(): void {
    form.resetForm();
    setTableId(randomUUID());
    showToast("Table added.");
  }

  return (
    <>
      <TableNameField form={form} label="New table" />
      <FooterAction label="Add table" icon="add" onPress={form.submitForm} isPending={form.isPending} />
      <UnsavedChangesGuard hasUnsavedChanges={form.isDirty} />
    </>
  );
}
