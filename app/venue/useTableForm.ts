import { yupResolver } from "@hookform/resolvers/yup";
import { type Control, useForm } from "react-hook-form";
import { object } from "yup";

import { ERROR_MESSAGES } from "@/constants/errorMessages";
import { tableNameSchema } from "@/domain/actions/slotActions";
import type { VenueTable } from "@/domain/models/venue";
import { useAction } from "@/hooks/useAction";

const formSchema = object({ name: tableNameSchema });

export interface TableForm {
  control: Control<{ name: string }>;
  isDirty: boolean;
  isPending: boolean;
  submitForm: () => void;
  resetForm: () => void;
}

/** The form that adds or renames `table`. A refusal becomes the field's error. */
export function useTableForm(table: VenueTable, onSaved: () => void): TableForm {
  const { runAction, isPending } = useAction("saveTable");
  const { control, formState, handleSubmit, reset, setError } = useForm({
    resolver: yupResolver(formSchema),
    defaultValues: { name: table.name },
  });

  const saveTable = handleSubmit(({ name }) =>
    runAction(
      { tableId: table.id, name },
      { onSuccess: onSaved, onError: ({ reason }) => setError("name", { message: ERROR_MESSAGES[reason] }) },
    ),
  );

  return { control, isDirty: formState.isDirty, isPending, submitForm: () => void saveTable(), resetForm: reset };
}
