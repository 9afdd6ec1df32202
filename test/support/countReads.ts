import { trackOperations } from "./trackOperations";

/** Returns the number of document reads that Firestore bills for `operation`. */
export async function countReads(operation: () => Promise<unknown>): Promise<number> {
  return (await trackOperations(operation)).readCount;
}
