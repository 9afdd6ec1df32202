import { isDocumentUnavailable } from "./isDocumentUnavailable";
import type { QueryState } from "./useCachedSource";

/**
 * Returns `listedCopy` until the server answers `document`. The cache stores a list and its documents separately, so
 * a document's own entry is missing if its screen was never opened, and can be older than the list.
 */
export function fallBackToListedCopy<Data>(document: QueryState<Data>, listedCopy: Data | undefined): QueryState<Data> {
  const hasServerResult = document.status === "ready" ? !document.isCached : isDocumentUnavailable(document);
  if (hasServerResult || listedCopy === undefined) {
    return document;
  }
  return { status: "ready", data: listedCopy, isCached: true, retryQuery: document.retryQuery };
}
