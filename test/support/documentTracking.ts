import { type DocumentData, type Firestore, WriteBatch } from "firebase-admin/firestore";

export async function readAllDocuments(firestore: Firestore): Promise<Map<string, DocumentData>> {
  const snapshots = await Promise.all((await firestore.listCollections()).map((collection) => collection.get()));
  return new Map(snapshots.flatMap(({ docs }) => docs.map((snapshot) => [snapshot.ref.path, snapshot.data()])));
}

/** Returns the result of `operation` and the paths of the documents that it writes, except rate-limit counters. */
export async function trackWrites<Result>(operation: () => Promise<Result>) {
  // Transactions and document references write through a `WriteBatch` too.
  const spies = (["create", "set", "update", "delete"] as const).map((name) => jest.spyOn(WriteBatch.prototype, name));
  try {
    const result = await operation();
    const paths = spies.flatMap((spy) => spy.mock.calls.map(([documentRef]) => documentRef.path));
    return { result, writtenPaths: [...new Set(paths)].filter((path) => !path.startsWith("rateLimits/")) };
  } finally {
    spies.forEach((spy) => spy.mockRestore());
  }
}
