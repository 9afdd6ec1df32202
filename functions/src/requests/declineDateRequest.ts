import type { ActionInput } from "../../../domain/actions";
import type { ActionContext } from "../core/context";
import { createNotifications } from "../notifications/createNotifications";
import { closeNewMatches } from "../pairs/newMatches";
import { getPair } from "../pairs/pairs";
import { assertRecipient, assertRequestPending, getMemberRequest } from "./requestDocuments";
import { endRequest } from "./requestTransitions";

/** A decline is final: neither member can send the other a request afterwards. */
export async function declineDateRequest(
  context: ActionContext,
  { requestId }: ActionInput<"declineDateRequest">,
): Promise<void> {
  const nowMs = context.clock.getCurrentTimeMs();

  const { memberIds } = await context.firestore.runTransaction(async (transaction) => {
    const request = await getMemberRequest(context, transaction, requestId);
    assertRecipient(request, context.userId);
    if (request.status === "declined") {
      return request;
    }
    assertRequestPending(request, nowMs);
    const pair = await getPair(context, transaction, request.memberIds);

    endRequest(context, transaction, { request, pair: { ...pair, lastAnswer: "declined" } }, { status: "declined" });
    createNotifications(context, transaction, [request.fromUser], { type: "requestDeclined", targetId: requestId });
    return request;
  });
  await closeNewMatches(context, memberIds);
}
