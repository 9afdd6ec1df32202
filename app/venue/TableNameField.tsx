import type { ReactElement } from "react";

import { FormTextField } from "@/components/FormTextField";
import { MAX_TABLE_NAME_LENGTH } from "@/domain/actions/slotActions";

import type { TableForm } from "./useTableForm";

interface TableNameFieldProps {
  form: TableForm;
  label: string;
  hint?: string;
}

export function TableNameField({ form, label, hint }: TableNameFieldProps): ReactElement {
  return (
    <FormTextField
      control={form.control}
      name="name"
      label={label}
      hint={hint}
      placeholder="Window, Booth, Table 4…"
      maxLength={MAX_TABLE_NAME_LENGTH}
      autoComplete="off"
      returnKeyType="done"
      submitBehavior="submit"
      onSubmitEditing={form.submitForm}
    />
  );
}
