import type { CompanionMessage } from "../../../domain/models/companion";
import { EMPTY_PREFERENCES } from "../../../domain/preferenceMemory";
import { detectSafetyConcern } from "../../../domain/safetyConcern";
import type { ActionContext } from "../core/context";
import { listData, requireData } from "../core/documents";
import { getLimits } from "../quotas/quotas";
import { callModel } from "./callModel";
import { composeSafetyReply } from "./composeSafetyReply";
import { getCallerPromptProfile } from "./getCallerPromptProfile";
import { buildModelTextSchema } from "./modelOutput";
import { buildChatPrompt } from "./prompts/buildChatPrompt";
import type { PromptDate } from "./prompts/PromptDate";

const MAX_HISTORY_MESSAGE_COUNT = 12;
const MAX_REPLY_LENGTH = 1500;

const replySchema = buildModelTextSchema(MAX_REPLY_LENGTH);

/** Returns the newest messages of one conversation, oldest first. */
async function listRecentMessages(context: ActionContext, dateId: string | null): Promise<CompanionMessage[]> {
  const snapshot = await context
    .getCollection("companionMessages")
    .where("userId", "==", context.userId)
    .where("dateId", "==", dateId)
    .orderBy("createdAt", "desc")
    .limit(MAX_HISTORY_MESSAGE_COUNT)
    .get();
  return listData(snapshot).reverse();
}

/** A message with a safety concern gets a fixed reply, which does not depend on the model's availability or output. */
export async function generateChatReply(
  context: ActionContext,
  { body, dateId }: Pick<CompanionMessage, "body" | "dateId">,
  date: PromptDate | null,
): Promise<string> {
  const concern = detectSafetyConcern(body);
  if (concern !== null) {
    const { countryCode } = requireData(await context.getCollection("profiles").doc(context.userId).get());
    return composeSafetyReply(concern, countryCode);
  }

  const [member, memorySnapshot, recentMessages, { modelTier }] = await Promise.all([
    getCallerPromptProfile(context),
    context.getCollection("preferenceMemories").doc(context.userId).get(),
    listRecentMessages(context, dateId),
    getLimits(context, context.userId),
  ]);
  const { liked, disliked } = memorySnapshot.data() ?? EMPTY_PREFERENCES;
  const prompt = buildChatPrompt({ member, memory: { liked, disliked }, date, message: body }, recentMessages);
  return callModel(context, { ...prompt, modelTier }, (text) => replySchema.validateSync(text));
}
