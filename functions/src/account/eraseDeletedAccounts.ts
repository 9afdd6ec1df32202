import { MAX_ERASURE_DELAY_MS } from "../../../domain/deletion";
import { DAY_MS } from "../../../domain/time";
import type { ServerContext } from "../core/context";
import { type JobResult, processDueDocuments } from "../core/processDueDocuments";
import { processMemberDeadlines } from "../requests/processMemberDeadlines";
import { eraseUserData } from "../userData/eraseUserData";
import { applyStatusEffects } from "./applyStatusEffects";

async function hasOpenReport(context: ServerContext, userId: string): Promise<boolean> {
  const reports = context.getCollection("reports").where("targetUserId", "==", userId).where("status", "==", "open");
  return !(await reports.limit(1).get()).empty;
}

async function eraseAccount(context: ServerContext, userId: string): Promise<void> {
  const nowMs = context.clock.getCurrentTimeMs();
  const userRef = context.getCollection("users").doc(userId);
  const user = (await userRef.get()).data();
  if (user?.deletionRequestedAt == null) {
    return;
  }

  const latestEraseAt = user.deletionRequestedAt + MAX_ERASURE_DELAY_MS;
  if (nowMs < latestEraseAt && (await hasOpenReport(context, userId))) {
    await userRef.update({ eraseAt: Math.min(nowMs + DAY_MS, latestEraseAt) });
    return;
  }
  await applyStatusEffects(context, userId);
  // A date that ends after the erasure would write to documents that no longer exist.
  await processMemberDeadlines(context, userId);
  await eraseUserData(context, user);
}

export function eraseDeletedAccounts(context: ServerContext): Promise<JobResult> {
  return processDueDocuments(context, { collection: "users", deadlineField: "eraseAt", processDocument: eraseAccount });
}
