import { DAY_MS } from "../../../domain/time";
import type { ServerContext } from "../core/context";
import { type JobResult, processDueDocuments } from "../core/processDueDocuments";
import { type CellLoader, createCellLoader } from "./candidateShards";
import { CANDIDATE_INACTIVITY_TIMEOUT_MS } from "./createEligibilityCheck";
import { deliverMatch } from "./deliverMatch";
import { loadRecipient, rescheduleDelivery, writeIfStateUnchanged } from "./recipients";
import { updateCandidateIndex } from "./updateCandidateIndex";

/** A member who has not been seen for this long gets their next match only when they open the app. */
const RECIPIENT_INACTIVITY_TIMEOUT_MS = 7 * DAY_MS;

async function processDueMember(context: ServerContext, userId: string, loadCell: CellLoader): Promise<void> {
  const recipient = await loadRecipient(context, userId);
  const { profile, state } = recipient;
  const nowMs = context.clock.getCurrentTimeMs();
  const entryExpiresAt = state.lastSeenAt + CANDIDATE_INACTIVITY_TIMEOUT_MS;
  if (state.deliveryDueAt === null || state.deliveryDueAt > nowMs) {
    return;
  }

  if (nowMs >= entryExpiresAt) {
    // Removing the entry keeps the shards from growing with members who have left. Their next visit restores it.
    await writeIfStateUnchanged(context, state, (transaction) =>
      updateCandidateIndex(context, transaction, { previousProfile: profile, profile: null }),
    );
    return;
  }
  if (nowMs >= state.lastSeenAt + RECIPIENT_INACTIVITY_TIMEOUT_MS) {
    await rescheduleDelivery(context, state, { deliveryDueAt: entryExpiresAt });
    return;
  }

  const { status, nextAttemptAt } = await deliverMatch(context, recipient, { loadCell, shouldNotify: true });
  if (status === "notDue" || status === "paused") {
    await rescheduleDelivery(context, state, { deliveryDueAt: nextAttemptAt });
  }
}

/** Delivers at most one match to each due member, and loads each cell once for the whole run. */
export function deliverDueMatches(context: ServerContext): Promise<JobResult> {
  const loadCell = createCellLoader(context);
  return processDueDocuments(context, {
    collection: "matchStates",
    deadlineField: "deliveryDueAt",
    processDocument: (_context, userId) => processDueMember(context, userId, loadCell),
  });
}
