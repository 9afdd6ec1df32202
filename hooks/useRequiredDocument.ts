import { useIsOnline } from "@/contexts/ConnectivityContext";
import { ActionError } from "@/domain/ActionError";
import type { CollectionName, Documents } from "@/domain/collections";

import type { QueryState } from "./useCachedSource";
import { useDocument } from "./useDocument";

/** Like `useDocument`, but a document that does not exist is a `notFound` error. */
export function useRequiredDocument<Name extends CollectionName>(
  collection: Name,
  documentId: string | null,
): QueryState<Documents[Name]> {
  const query = useDocument(collection, documentId);
  const isOnline = useIsOnline();

  if (query.status !== "ready") {
    return query;
  }
  if (query.data !== null) {
    return { ...query, data: query.data };
  }
  // The document may have been created since its absence was stored.
  if (query.isCached && isOnline) {
    return { status: "loading", retryQuery: query.retryQuery };
  }
  const error = new ActionError(query.isCached ? "offline" : "notFound", `No document in collection=${collection}`);
  return { status: "error", error, retryQuery: query.retryQuery };
}
