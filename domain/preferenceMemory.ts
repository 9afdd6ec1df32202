import type { Feedback, TraitPreferences } from "./models/feedback";
import type { ProfileSummary } from "./models/profile";
import { PACES, PERSONAL_VALUES, TASTES, type Trait } from "./options";

export const TRAITS: Trait[] = [...PERSONAL_VALUES, ...PACES, ...TASTES];

/** The length of each list, beyond which the oldest traits are dropped. */
const MAX_MEMORY_TRAIT_COUNT = 20;

export const EMPTY_PREFERENCES: TraitPreferences = { liked: [], disliked: [] };

const NEUTRAL_RATING = 3;

type TraitFields = Pick<ProfileSummary, "values" | "pace" | "tastes">;

function listTraits({ values, pace, tastes }: TraitFields): Trait[] {
  return [...values, pace, ...tastes];
}

/**
 * A positive rating marks the other member's traits as liked. A negative one marks as disliked only the traits in which
 * the two differ. `again` decides the direction of the neutral rating.
 */
export function inferRatingPreferences(
  { rating, again }: Pick<Feedback, "rating" | "again">,
  member: TraitFields,
  otherMember: TraitFields,
): TraitPreferences {
  if (rating === null) {
    return EMPTY_PREFERENCES;
  }
  const isPositive = rating === NEUTRAL_RATING ? again === true : rating > NEUTRAL_RATING;
  if (isPositive) {
    return { liked: listTraits(otherMember), disliked: [] };
  }
  const memberTraits = listTraits(member);
  return { liked: [], disliked: listTraits(otherMember).filter((trait) => !memberTraits.includes(trait)) };
}

export function removeTraits({ liked, disliked }: TraitPreferences, traits: Trait[]): TraitPreferences {
  return {
    liked: liked.filter((trait) => !traits.includes(trait)),
    disliked: disliked.filter((trait) => !traits.includes(trait)),
  };
}

/** Puts the traits of `newer` first. A trait that `newer` lists on one side is removed from the other. */
export function mergePreferences(older: TraitPreferences, newer: TraitPreferences): TraitPreferences {
  const retained = removeTraits(older, [...newer.liked, ...newer.disliked]);
  return {
    liked: [...newer.liked, ...retained.liked].slice(0, MAX_MEMORY_TRAIT_COUNT),
    disliked: [...newer.disliked, ...retained.disliked].slice(0, MAX_MEMORY_TRAIT_COUNT),
  };
}
