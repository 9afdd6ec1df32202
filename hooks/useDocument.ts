import { useMemo } from "react";

import { useAdapters } from "@/contexts/AdaptersContext";
import type { CollectionName, Documents } from "@/domain/collections";
import { createDocumentSource } from "@/services/storage/createDocumentSource";

import { type QueryState, useCachedSource } from "./useCachedSource";

/** Subscribes to a document, whose data is null if it does not exist. A null `documentId` stays `loading`. */
export function useDocument<Name extends CollectionName>(
  collection: Name,
  documentId: string | null,
): QueryState<Documents[Name] | null> {
  const { backend } = useAdapters();

  const source = useMemo(
    () => (documentId === null ? null : createDocumentSource(backend, collection, documentId)),
    [backend, collection, documentId],
  );

  return useCachedSource(source);
}
