import type { ActionContext } from "../core/context";
import { requireData } from "../core/documents";
import { buildPromptProfile, type PromptProfile } from "./prompts/promptProfile";

export async function getCallerPromptProfile(context: ActionContext): Promise<PromptProfile> {
  return buildPromptProfile(requireData(await context.getCollection("profileSummaries").doc(context.userId).get()));
}
