import type { ActionOutput } from "../../../domain/actions";
import type { ActionContext } from "../core/context";
import { createCellLoader } from "./candidateShards";
import { deliverMatch } from "./deliverMatch";
import { loadRecipient } from "./recipients";
import { recordVisit } from "./recordVisit";

/** Records that the caller has opened the app, and delivers a match if one is due. */
export async function refreshMatches(context: ActionContext): Promise<ActionOutput<"refreshMatches">> {
  const recipient = await loadRecipient(context, context.userId);
  const state = await recordVisit(context, recipient);

  const options = { loadCell: createCellLoader(context), shouldNotify: false };
  const { status, nextAttemptAt } = await deliverMatch(context, { ...recipient, state }, options);
  return { status, retryAfterMs: nextAttemptAt === null ? null : nextAttemptAt - context.clock.getCurrentTimeMs() };
}
