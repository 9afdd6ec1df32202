import type { CollectionName } from "@/domain/collections";

import type { Backend } from "../backend/Backend";
import type { QuerySource } from "./createQueryCache";

export function createDocumentSource(backend: Backend, collection: CollectionName, documentId: string): QuerySource {
  return {
    key: `${collection}/${documentId}`,
    isPersisted: true,
    startListener: (observer) => backend.subscribeToDocument(collection, documentId, observer),
  };
}
