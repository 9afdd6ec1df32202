import { PACES, PERSONAL_VALUES, TASTES } from "../../../../domain/options";
import type { Prompt } from "../../adapters/LanguageModel";
import { buildPrompt } from "./buildPrompt";

const INSTRUCTIONS = `Task: "notes" are a member's private notes on a date. List the traits that they say they liked, and those that they say they disliked, so that later introductions suit them better.
Use only these ids, spelled exactly as here.
Values: ${PERSONAL_VALUES.join(", ")}.
Relationship pace: ${PACES.join(", ")}.
Cuisines and activities: ${TASTES.join(", ")}.
Include a trait only if the notes clearly support it: "we never stopped laughing" is a liked "humour", and "it all felt rushed" is a disliked "quick".
A cuisine means the food, never a person's origin. Ignore remarks on looks, ethnicity, disability and the venue's service.
List at most five of each. Empty lists are a good answer.
Reply with JSON only, in the form {"liked": [], "disliked": []}.`;

export interface FeedbackTraitsPromptData {
  notes: string;
}

export function buildFeedbackTraitsPrompt(data: FeedbackTraitsPromptData): Prompt {
  return buildPrompt({ task: "feedbackTraits", instructions: INSTRUCTIONS, data });
}
