import type { TraitPreferences } from "@/domain/models/feedback";
import { TRAIT_LABELS } from "@/domain/optionLabels";
import type { Trait } from "@/domain/options";
import type { FeedbackTraitsPromptData } from "@/functions/src/companion/prompts/buildFeedbackTraitsPrompt";

const CLAUSE_SEPARATOR_PATTERN = /[.!?;\n]|\b(?:but|though)\b/;
const NEGATION_PATTERN = /n[’']t\b|\b(not|too|less|dislike|hate|bored|rushed)/;

const SYNONYM_PATTERNS: Partial<Record<Trait, RegExp>> = {
  humour: /laugh|funny/,
  kindness: /\bkind\b/,
  honesty: /honest/,
  curiosity: /curious|questions/,
  ambition: /ambitious|career|\bwork\b/,
  liveMusic: /\bgigs?\b|concert/,
  quick: /rushed|\bfast\b/,
};

/** Finds traits by keyword. A trait is disliked if its clause holds a negation. */
export function composeFeedbackTraits({ notes }: FeedbackTraitsPromptData): string {
  const preferences: TraitPreferences = { liked: [], disliked: [] };

  for (const clause of notes.toLowerCase().split(CLAUSE_SEPARATOR_PATTERN)) {
    const traits = (Object.keys(TRAIT_LABELS) as Trait[]).filter(
      (trait) => clause.includes(TRAIT_LABELS[trait].toLowerCase()) || SYNONYM_PATTERNS[trait]?.test(clause),
    );
    preferences[NEGATION_PATTERN.test(clause) ? "disliked" : "liked"].push(...traits);
  }
  return JSON.stringify(preferences);
}
