import { formatTraitPhrase, listSharedItems } from "../../../domain/traitPhrases";
import type { PromptProfile } from "./prompts/promptProfile";

/** The match reason for when the model is unavailable. It claims only what the two profiles hold. */
export function composeFallbackReason(member: PromptProfile, candidate: PromptProfile): string {
  const values = listSharedItems(member.values, candidate.values).slice(0, 2).map(formatTraitPhrase).join(" and ");
  const [taste] = listSharedItems(member.tastes, candidate.tastes).map(formatTraitPhrase);

  if (values !== "" && taste !== undefined) {
    return `You both care about ${values}, and you share a soft spot for ${taste}.`;
  }
  if (values !== "") {
    return `You both care about ${values}, which is a lovely place to start.`;
  }
  if (taste !== undefined) {
    return `You share a soft spot for ${taste}, so there’s your first conversation.`;
  }
  if (member.pace === candidate.pace) {
    return "You like to take things at the same pace, and you have plenty to show each other.";
  }
  return `${candidate.firstName} enjoys different things from you, so you’ll have plenty to ask each other.`;
}
