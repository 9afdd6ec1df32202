import type { Firestore } from "firebase-admin/firestore";

/** Lets `successCount` transactions run and fails every later one, as if the process had stopped there. */
export function failTransactionsAfter(firestore: Firestore, successCount: number): jest.SpyInstance {
  const runTransaction = firestore.runTransaction.bind(firestore);
  let startedCount = 0;

  return jest
    .spyOn(firestore, "runTransaction")
    .mockImplementation((...parameters) =>
      startedCount++ < successCount ? runTransaction(...parameters) : Promise.reject(new Error("Injected crash")),
    );
}
