import type { Prompt } from "../../adapters/LanguageModel";
import { buildPrompt } from "./buildPrompt";
import type { PromptProfile } from "./promptProfile";

const INSTRUCTIONS = `Task: tell "member" why you are introducing them to "candidate".
Write one sentence of at most 18 words, addressed to the member as "you".
Name one or two things that both profiles hold, and make one of them concrete, as in: You both put honesty first, and you would both cross town for good ramen.
If the profiles share nothing, name one thing of the candidate's that could be new to the member.
Reply with the sentence only, without quotation marks.`;

export interface MatchReasonPromptData {
  member: PromptProfile;
  candidate: PromptProfile;
}

export function buildMatchReasonPrompt(data: MatchReasonPromptData): Prompt {
  return buildPrompt({ task: "matchReason", instructions: INSTRUCTIONS, data });
}
