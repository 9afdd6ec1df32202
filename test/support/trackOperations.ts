import {
  type AggregateQuery,
  type AggregateQuerySnapshot,
  DocumentSnapshot,
  Firestore,
  Query,
  QuerySnapshot,
  Transaction,
  WriteBatch,
} from "firebase-admin/firestore";

type CountSpec = Record<"count", FirebaseFirestore.AggregateField<number>>;
type ReadResult = DocumentSnapshot | DocumentSnapshot[] | QuerySnapshot | AggregateQuerySnapshot<CountSpec>;

const INDEX_ENTRIES_PER_READ = 1000;

/** Firestore bills a missing document, an empty query and an empty aggregation as one read each. */
function countBilledReads(result: ReadResult): number {
  if (result instanceof DocumentSnapshot) {
    return 1;
  }
  if (Array.isArray(result)) {
    return result.length;
  }
  if (result instanceof QuerySnapshot) {
    return Math.max(1, result.size);
  }
  return Math.max(1, Math.ceil(result.data().count / INDEX_ENTRIES_PER_READ));
}

/** Calls `onCall` after each call of the method, until the returned function is called. */
function observeMethod<Target extends object>(
  prototype: Target,
  methodName: keyof Target,
  onCall: (returnValue: unknown, firstArgument: unknown) => void,
): () => void {
  const method = prototype[methodName] as Target[keyof Target] & ((...args: unknown[]) => unknown);
  prototype[methodName] = new Proxy(method, {
    apply(target, instance, args: unknown[]) {
      const returnValue: unknown = Reflect.apply(target, instance, args);
      onCall(returnValue, args[0]);
      return returnValue;
    },
  });
  return () => {
    prototype[methodName] = method;
  };
}

/** Returns the billed reads and the path of each write that this process makes while `operation` runs. */
export async function trackOperations<Result>(operation: () => Promise<Result>) {
  let readCount = 0;
  const writtenPaths: string[] = [];

  function recordRead(returnValue: unknown): void {
    // The code that started a failed read handles its rejection.
    (returnValue as Promise<ReadResult>).then(
      (result) => (readCount += countBilledReads(result)),
      () => undefined,
    );
  }

  function recordWrite(_batch: unknown, documentRef: unknown): void {
    writtenPaths.push((documentRef as FirebaseFirestore.DocumentReference).path);
  }

  // A document reference reads through `Firestore.getAll`. It writes through a `WriteBatch`, as a transaction does.
  const restoreCallbacks = [
    observeMethod(Firestore.prototype, "getAll", recordRead),
    observeMethod(Query.prototype, "get", recordRead),
    // The SDK exports `AggregateQuery` only as a type, so each instance is observed.
    observeMethod(Query.prototype, "count", (query) =>
      observeMethod(query as AggregateQuery<CountSpec>, "get", recordRead),
    ),
    observeMethod(Transaction.prototype, "get", recordRead),
    observeMethod(Transaction.prototype, "getAll", recordRead),
    ...(["create", "set", "update", "delete"] as const).map((methodName) =>
      observeMethod(WriteBatch.prototype, methodName, recordWrite),
    ),
  ];
  try {
    const result = await operation();
    return { result, readCount, writtenPaths };
  } finally {
    restoreCallbacks.forEach((restoreMethod) => restoreMethod());
  }
}
