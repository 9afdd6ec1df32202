import { countSetBits, createBitMask } from "./bitMask";
import type { Profile } from "./models/profile";
import { ACTIVITIES, CUISINES, PACES, PERSONAL_VALUES, type Trait } from "./options";

const VALUES_WEIGHT = 0.5;
const PACE_WEIGHT = 0.2;
const TASTES_WEIGHT = 0.3;
const MAX_MEMORY_ADJUSTMENT = 0.1;

// Rounding removes floating-point error, so that mathematically equal scores compare as equal.
const SCORE_PRECISION = 1e12;

type ScoredProfile = Pick<Profile, "values" | "pace" | "tastes">;

/** A set of traits as one bit mask for each option list, so that scoring a candidate allocates nothing. */
export interface TraitMasks {
  values: number;
  paces: number;
  cuisines: number;
  activities: number;
}

export interface MemoryMasks {
  liked: TraitMasks;
  disliked: TraitMasks;
}

export function createTraitMasks(traits: readonly Trait[]): TraitMasks {
  return {
    values: createBitMask(PERSONAL_VALUES, traits),
    paces: createBitMask(PACES, traits),
    cuisines: createBitMask(CUISINES, traits),
    activities: createBitMask(ACTIVITIES, traits),
  };
}

export function createProfileMasks({ values, pace, tastes }: ScoredProfile): TraitMasks {
  return createTraitMasks([...values, pace, ...tastes]);
}

function divideOrZero(numerator: number, denominator: number): number {
  return denominator === 0 ? 0 : numerator / denominator;
}

function roundScore(score: number): number {
  return Math.round(score * SCORE_PRECISION) / SCORE_PRECISION;
}

function countSharedTastes(left: TraitMasks, right: TraitMasks): number {
  return countSetBits(left.cuisines & right.cuisines) + countSetBits(left.activities & right.activities);
}

function countSharedTraits(left: TraitMasks, right: TraitMasks): number {
  const sharedPaceCount = countSetBits(left.paces & right.paces);
  return countSetBits(left.values & right.values) + sharedPaceCount + countSharedTastes(left, right);
}

function calculateBaseScore(member: TraitMasks, candidate: TraitMasks): number {
  const valueUnionCount = countSetBits(member.values | candidate.values);
  const tasteUnionCount =
    countSetBits(member.cuisines | candidate.cuisines) + countSetBits(member.activities | candidate.activities);

  return (
    VALUES_WEIGHT * divideOrZero(countSetBits(member.values & candidate.values), valueUnionCount) +
    (member.paces === candidate.paces ? PACE_WEIGHT : 0) +
    TASTES_WEIGHT * divideOrZero(countSharedTastes(member, candidate), tasteUnionCount)
  );
}

/** Returns the fraction of the `remembered` traits that `candidate` has. */
function calculateCoverage(remembered: TraitMasks, candidate: TraitMasks): number {
  return divideOrZero(countSharedTraits(remembered, candidate), countSharedTraits(remembered, remembered));
}

/** 0.5 × Jaccard index of the values + 0.2 if the pace is equal + 0.3 × Jaccard index of the tastes. */
export function calculateMatchScore(memberProfile: ScoredProfile, candidateProfile: ScoredProfile): number {
  return roundScore(calculateBaseScore(createProfileMasks(memberProfile), createProfileMasks(candidateProfile)));
}

/** The match score, moved by at most ±0.1 by the member's preference memory. */
export function calculateAdjustedScore(member: TraitMasks, candidate: TraitMasks, memory: MemoryMasks): number {
  const netCoverage = calculateCoverage(memory.liked, candidate) - calculateCoverage(memory.disliked, candidate);
  return roundScore(calculateBaseScore(member, candidate) + MAX_MEMORY_ADJUSTMENT * netCoverage);
}
