import type { Prompt } from "../../adapters/LanguageModel";
import { buildPrompt } from "./buildPrompt";
import type { PromptDate } from "./PromptDate";
import type { PromptProfile } from "./promptProfile";

const INSTRUCTIONS = `Task: draft three conversation openers that "member" can say aloud to "date.otherMember" at their table.
Each is one open question of at most 25 words that sounds natural when spoken.
Give each a different subject: first a taste that the two share, then a taste of the other member's, then one of the other member's values.
No chat-up lines, and nothing about sex, former partners, money or politics. Put no claim about the member's own life in their mouth.
Repeat neither the wording nor the subject of any of "previousOpeners".
Reply with JSON only, in the form {"openers": ["...", "...", "..."]}.`;

export interface OpenersPromptData {
  member: PromptProfile;
  date: PromptDate;
  previousOpeners: string[];
}

export function buildOpenersPrompt(data: OpenersPromptData): Prompt {
  return buildPrompt({ task: "openers", instructions: INSTRUCTIONS, data });
}
