import { formatTraitPhrase, listSharedItems } from "@/domain/traitPhrases";
import { composeFallbackReason } from "@/functions/src/companion/composeFallbackReason";
import type { MatchReasonPromptData } from "@/functions/src/companion/prompts/buildMatchReasonPrompt";

import { SHARED_TASTE_CLAUSES } from "./traitLines";

export function composeMatchReason({ member, candidate }: MatchReasonPromptData): string {
  // The variant differs between candidates and is stable for each.
  const variantIndex = candidate.age + candidate.firstName.length;
  const selectVariant = <Item>(items: Item[]) => items[variantIndex % items.length];

  const value = selectVariant(listSharedItems(member.values, candidate.values).map(formatTraitPhrase));
  const taste = selectVariant(listSharedItems(member.tastes, candidate.tastes));
  if (value === undefined || taste === undefined) {
    return composeFallbackReason(member, candidate);
  }

  const valueClause = selectVariant([
    `You both put ${value} first`,
    `${candidate.firstName} prizes ${value} as you do`,
    `You two agree on ${value}`,
  ]);
  return `${valueClause}, and ${SHARED_TASTE_CLAUSES[taste]}.`;
}
