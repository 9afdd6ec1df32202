import { calculateAdjustedScore, createProfileMasks, createTraitMasks } from "../../../domain/matchScore";
import type { PreferenceMemory } from "../../../domain/models/feedback";
import type { Profile } from "../../../domain/models/profile";
import type { Candidate } from "./candidates";

interface CandidateSearch {
  profile: Profile;
  memory: PreferenceMemory | null;
  isEligible: (candidate: Candidate) => boolean;
}

/** Returns the eligible candidates who share the highest score, the most recently seen first. */
export function findBestCandidateIds(cells: Candidate[][], { profile, memory, isEligible }: CandidateSearch): string[] {
  const memberMasks = createProfileMasks(profile);
  const memoryMasks = {
    liked: createTraitMasks(memory?.liked ?? []),
    disliked: createTraitMasks(memory?.disliked ?? []),
  };

  let bestScore = -Infinity;
  let bestCandidates: Candidate[] = [];
  for (const candidates of cells) {
    for (const candidate of candidates) {
      // The score is cheaper than the eligibility check and rules out almost every candidate, so it comes first.
      const score = calculateAdjustedScore(memberMasks, candidate, memoryMasks);
      if (score < bestScore || !isEligible(candidate)) {
        continue;
      }
      if (score > bestScore) {
        bestScore = score;
        bestCandidates = [];
      }
      bestCandidates.push(candidate);
    }
  }
  return bestCandidates.sort((left, right) => right.lastSeenAt - left.lastSeenAt).map(({ userId }) => userId);
}
