import { useEffect, useMemo, useState } from "react";
import { type AnySchema, type InferType, ValidationError } from "yup";

import { useAdapters } from "@/contexts/AdaptersContext";
import { useSession } from "@/contexts/SessionContext";

const TYPE_RULES = ["typeError", "nullable", "oneOf"];

export interface StoredDraft<Draft> {
  /** What the phone held when the hook mounted. Fields can be empty or missing. */
  initialValue: Partial<Draft>;
  saveDraft: (draft: Draft) => void;
  removeDraft: () => void;
}

/** Returns an empty draft if a field has the wrong type. Other rules of `schema` are ignored, since a draft is unfinished. */
export function parseDraft<Schema extends AnySchema>(schema: Schema, storedValue: unknown): Partial<InferType<Schema>> {
  try {
    schema.validateSync(storedValue, { strict: true, abortEarly: false });
  } catch (error) {
    if (!ValidationError.isError(error) || error.inner.some(({ type = "" }) => TYPE_RULES.includes(type))) {
      return {};
    }
  }
  return storedValue ?? {};
}

/** Reads an unfinished form from the phone's storage, once. Returns null until it has been read. */
export function useStoredDraft<Schema extends AnySchema>(
  storageKey: string,
  schema: Schema,
): StoredDraft<InferType<Schema>> | null {
  const { crashReporter } = useAdapters();
  const { storage } = useSession();
  const [initialValue, setInitialValue] = useState<Partial<InferType<Schema>> | null>(null);

  useEffect(() => {
    void storage
      .readValue(storageKey)
      .catch(crashReporter.reportError)
      .then((storedValue) => setInitialValue(parseDraft(schema, storedValue)));
  }, [crashReporter, schema, storage, storageKey]);

  return useMemo(() => {
    if (initialValue === null) {
      return null;
    }
    return {
      initialValue,
      saveDraft: (draft) => void storage.writeValue(storageKey, draft).catch(crashReporter.reportError),
      removeDraft: () => void storage.removeValue(storageKey).catch(crashReporter.reportError),
    };
  }, [crashReporter, initialValue, storage, storageKey]);
}
