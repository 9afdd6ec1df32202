import type { QueryResult } from "@/services/storage/createQueryCache";

/** Returns true if a document is missing or denied. A member must not be able to tell a deletion from a block. */
export function isDocumentUnavailable(result: QueryResult<unknown>): boolean {
  if (result.status === "error") {
    return result.error.reason === "permissionDenied" || result.error.reason === "notFound";
  }
  return result.status === "ready" && result.data === null;
}
