import type { ActionInput, ActionOutput } from "../../../domain/actions";
import type { MemberIds } from "../../../domain/models/pair";
import { canSendRequest } from "../../../domain/pairs";
import type { ActionContext } from "../core/context";
import { findPair } from "../pairs/pairs";
import { processRequestDeadlines } from "./processRequestDeadlines";

/** Ignores the other member's block and account status, which the caller must not learn. */
export async function getRequestEligibility(
  context: ActionContext,
  { otherUserId }: ActionInput<"getRequestEligibility">,
): Promise<ActionOutput<"getRequestEligibility">> {
  const memberIds: MemberIds = [context.userId, otherUserId];
  await processRequestDeadlines(context, memberIds);

  const pair = await findPair(context, memberIds);
  if (pair === null) {
    return { canAskAgain: false, liveRequestId: null };
  }
  const canAskAgain = pair.liveRequestId === null && canSendRequest(pair, context.userId, { hasListedMatch: false });
  return { canAskAgain, liveRequestId: pair.liveRequestId };
}
