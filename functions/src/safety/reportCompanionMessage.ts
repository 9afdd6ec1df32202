import { ActionError } from "../../../domain/ActionError";
import type { ActionInput } from "../../../domain/actions";
import type { ActionContext } from "../core/context";
import { requireData } from "../core/documents";
import { saveReport } from "./saveReport";

/** Copies only the reported reply. The rest of the member's conversation with the companion stays private. */
export async function reportCompanionMessage(
  context: ActionContext,
  { messageId, reason, details }: ActionInput<"reportCompanionMessage">,
): Promise<void> {
  const message = requireData(await context.getCollection("companionMessages").doc(messageId).get());
  if (message.userId !== context.userId || message.author !== "companion") {
    throw new ActionError("notFound", `messageId=${messageId} is not a reply to userId=${context.userId}`);
  }

  await saveReport(context, {
    targetUserId: null,
    reason,
    details,
    evidence: {
      profile: null,
      photoIds: [],
      lateCancellations: [],
      messages: [{ author: "companion", body: message.body, sentAt: message.createdAt }],
    },
  });
}
