import { array, object } from "yup";

import type { ActionInput, ActionOutput } from "../../../domain/actions";
import { getOpenerSetId, OPENER_COUNT } from "../../../domain/models/companion";
import type { ActionContext } from "../core/context";
import { getLimits } from "../quotas/quotas";
import { callModel } from "./callModel";
import { getCallerPromptProfile } from "./getCallerPromptProfile";
import { getDateContext } from "./getDateContext";
import { buildModelTextSchema, parseJsonObject } from "./modelOutput";
import { commitOpenerUse, releaseOpenerUse, reserveOpenerUse } from "./openerReservations";
import { buildOpenersPrompt } from "./prompts/buildOpenersPrompt";

const MAX_OPENER_LENGTH = 240;

const outputSchema = object({
  openers: array(buildModelTextSchema(MAX_OPENER_LENGTH))
    .required()
    .length(OPENER_COUNT)
    .test("isDistinct", (openers) => new Set(openers).size === openers.length),
});

function parseOpeners(text: string): string[] {
  return outputSchema.validateSync(parseJsonObject(text)).openers;
}

/** Replaces the caller's openers for a date. Counts one use, and only on success. Idempotent on `draftId`. */
export async function draftOpeners(
  context: ActionContext,
  { dateId, draftId }: ActionInput<"draftOpeners">,
): Promise<ActionOutput<"draftOpeners">> {
  const { userId } = context;
  const [member, { otherUserId, promptDate }, limits, previousSetSnapshot] = await Promise.all([
    getCallerPromptProfile(context),
    getDateContext(context, dateId),
    getLimits(context, userId),
    context.getCollection("openers").doc(getOpenerSetId(dateId, userId)).get(),
  ]);
  const previousSet = previousSetSnapshot.data();
  if (previousSet?.draftId === draftId) {
    return { openers: previousSet.openers };
  }
  const prompt = buildOpenersPrompt({ member, date: promptDate, previousOpeners: previousSet?.openers ?? [] });

  await reserveOpenerUse(context, draftId, limits);
  try {
    const openers = await callModel(context, { ...prompt, modelTier: limits.modelTier }, parseOpeners);
    const createdAt = context.clock.getCurrentTimeMs();
    await commitOpenerUse(context, { userId, dateId, otherUserId, draftId, openers, createdAt });
    return { openers };
  } catch (error) {
    await releaseOpenerUse(context, draftId);
    throw error;
  }
}
