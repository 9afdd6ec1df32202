import type { QueryDocumentSnapshot } from "firebase-admin/firestore";

import type { CollectionName } from "../../../domain/collections";
import type { ServerContext } from "./context";
import { logError } from "./logError";

const PAGE_SIZE = 25;

export interface DeadlineJob {
  collection: CollectionName;
  /** A field that holds an `EpochMs` while work is scheduled, and null otherwise. */
  deadlineField: string;
  /** Rereads the document and does nothing if it is no longer due, so that overlapping runs are safe. */
  processDocument: (context: ServerContext, documentId: string) => Promise<void>;
}

export interface JobResult {
  processedCount: number;
  failedCount: number;
}

/** Processes the due documents a page at a time, oldest first. A document that fails stays due for the next run. */
export async function processDueDocuments(context: ServerContext, job: DeadlineJob): Promise<JobResult> {
  const dueQuery = context.firestore
    .collection(job.collection)
    .where(job.deadlineField, "<=", context.clock.getCurrentTimeMs())
    .orderBy(job.deadlineField)
    .select(job.deadlineField)
    .limit(PAGE_SIZE);
  const result: JobResult = { processedCount: 0, failedCount: 0 };

  async function processAndCount({ id }: QueryDocumentSnapshot): Promise<void> {
    try {
      await job.processDocument(context, id);
      result.processedCount++;
    } catch (error) {
      logError(`Deadline job for ${job.collection}.${job.deadlineField}`, error);
      result.failedCount++;
    }
  }

  let page = await dueQuery.get();
  while (!page.empty) {
    await Promise.all(page.docs.map(processAndCount));
    page = await dueQuery.startAfter(page.docs.at(-1)).get();
  }
  return result;
}
