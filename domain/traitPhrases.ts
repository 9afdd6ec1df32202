import { TRAIT_LABELS } from "./optionLabels";
import { CUISINES, type PersonalValue, type Taste } from "./options";

const IRREGULAR_PHRASES: Partial<Record<PersonalValue | Taste, string>> = {
  seafood: "seafood",
  plantBased: "plant-based food",
};

/** The trait as it reads inside a sentence: "honesty", "live music", "Japanese food". */
export function formatTraitPhrase(trait: PersonalValue | Taste): string {
  const isCuisine = CUISINES.some((cuisine) => cuisine === trait);
  return IRREGULAR_PHRASES[trait] ?? (isCuisine ? `${TRAIT_LABELS[trait]} food` : TRAIT_LABELS[trait].toLowerCase());
}

export function listSharedItems<Item>(leftItems: Item[], rightItems: Item[]): Item[] {
  return leftItems.filter((item) => rightItems.includes(item));
}
