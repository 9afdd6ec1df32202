import { applyStatusEffects } from "../account/applyStatusEffects";
import { sendDateReminder } from "../booking/sendDateReminder";
import type { ServerContext } from "../core/context";
import { type DeadlineJob, type JobResult, processDueDocuments } from "../core/processDueDocuments";
import { sendNotificationEmail } from "../notifications/sendNotificationEmail";
import { reconcileOrder } from "../orders/reconcileOrder";
import { expireDateRequest } from "../requests/expireDateRequest";
import { processDateDeadline } from "./processDateDeadline";

// Dates precede requests, because a released hold can leave its request due. The jobs that call a vendor come last,
// so that a slow vendor delays no state change.
const DEADLINE_JOBS: DeadlineJob[] = [
  { collection: "users", deadlineField: "statusEffectsDueAt", processDocument: applyStatusEffects },
  { collection: "dates", deadlineField: "deadlineAt", processDocument: processDateDeadline },
  { collection: "dateRequests", deadlineField: "deadlineAt", processDocument: expireDateRequest },
  { collection: "dates", deadlineField: "reminderAt", processDocument: sendDateReminder },
  { collection: "orders", deadlineField: "reconcileAt", processDocument: reconcileOrder },
  { collection: "notifications", deadlineField: "emailDueAt", processDocument: sendNotificationEmail },
];

export async function processDeadlines(context: ServerContext): Promise<JobResult> {
  const total: JobResult = { processedCount: 0, failedCount: 0 };
  for (const job of DEADLINE_JOBS) {
    const { processedCount, failedCount } = await processDueDocuments(context, job);
    total.processedCount += processedCount;
    total.failedCount += failedCount;
  }
  return total;
}
