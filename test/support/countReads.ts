import { DocumentReference, Query, QuerySnapshot, Transaction } from "firebase-admin/firestore";

/** Returns the number of document reads that Firestore bills for `operation`. An empty query costs one. */
export async function countReads(operation: () => Promise<unknown>): Promise<number> {
  const spies = [
    jest.spyOn(DocumentReference.prototype, "get"),
    jest.spyOn(Query.prototype, "get"),
    jest.spyOn(Transaction.prototype, "get"),
  ];
  try {
    await operation();
    const snapshots = await Promise.all(spies.flatMap((spy) => spy.mock.results.map(({ value }): unknown => value)));
    const readCounts = snapshots.map((snapshot) => (snapshot instanceof QuerySnapshot ? snapshot.size || 1 : 1));
    return readCounts.reduce((sum, readCount) => sum + readCount, 0);
  } finally {
    spies.forEach((spy) => spy.mockRestore());
  }
}
