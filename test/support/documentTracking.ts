import type { DocumentData, Firestore } from "firebase-admin/firestore";

import { trackOperations } from "./trackOperations";

export async function readAllDocuments(firestore: Firestore): Promise<Map<string, DocumentData>> {
  const snapshots = await Promise.all((await firestore.listCollections()).map((collection) => collection.get()));
  return new Map(snapshots.flatMap(({ docs }) => docs.map((snapshot) => [snapshot.ref.path, snapshot.data()])));
}

/** Returns the result of `operation` and the sorted paths of the documents that it writes, except rate-limit counters. */
export async function trackWrites<Result>(operation: () => Promise<Result>) {
  const { result, writtenPaths } = await trackOperations(operation);
  return { result, writtenPaths: [...new Set(writtenPaths)].filter((path) => !path.startsWith("rateLimits/")).sort() };
}
