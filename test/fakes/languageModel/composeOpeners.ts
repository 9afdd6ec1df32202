import { OPENER_COUNT } from "@/domain/models/companion";
import type { PersonalValue, Taste } from "@/domain/options";
import { listSharedItems } from "@/domain/traitPhrases";
import type { OpenersPromptData } from "@/functions/src/companion/prompts/buildOpenersPrompt";

import { OPENERS_BY_TRAIT } from "./traitLines";

export function composeOpeners({ member, date: { otherMember }, previousOpeners }: OpenersPromptData): string {
  function listUnusedOpeners(traits: (Taste | PersonalValue)[]) {
    return [...new Set(traits)]
      .map((trait) => OPENERS_BY_TRAIT[trait])
      .filter((text) => !previousOpeners.includes(text));
  }

  const sharedTastes = listSharedItems(member.tastes, otherMember.tastes);
  const tasteOpeners = listUnusedOpeners([...sharedTastes, ...otherMember.tastes]).slice(0, OPENER_COUNT - 1);
  const openers = [...tasteOpeners, ...listUnusedOpeners(otherMember.values)].slice(0, OPENER_COUNT);
  return JSON.stringify({ openers });
}
