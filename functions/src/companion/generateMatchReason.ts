import type { ModelTier } from "../../../domain/limits";
import type { ProfileSummary } from "../../../domain/models/profile";
import type { ServerContext } from "../core/context";
import { callModel } from "./callModel";
import { composeFallbackReason } from "./composeFallbackReason";
import { buildModelTextSchema } from "./modelOutput";
import { buildMatchReasonPrompt } from "./prompts/buildMatchReasonPrompt";
import { buildPromptProfile } from "./prompts/promptProfile";

const MAX_REASON_LENGTH = 160;
const SINGLE_LINE_PATTERN = /^.+$/;

const reasonSchema = buildModelTextSchema(MAX_REASON_LENGTH).matches(SINGLE_LINE_PATTERN);

/** Returns the one-line reason for a match. Never rejects: a model failure gives a reason composed from the profiles. */
export function generateMatchReason(
  context: ServerContext,
  memberSummary: ProfileSummary,
  candidateSummary: ProfileSummary,
  modelTier: ModelTier,
): Promise<string> {
  const member = buildPromptProfile(memberSummary);
  const candidate = buildPromptProfile(candidateSummary);
  const request = { ...buildMatchReasonPrompt({ member, candidate }), modelTier };

  return callModel(context, request, (text) => reasonSchema.validateSync(text)).catch(() =>
    composeFallbackReason(member, candidate),
  );
}
