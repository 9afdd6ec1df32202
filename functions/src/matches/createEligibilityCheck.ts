import { calculateAge } from "../../../domain/age";
import { calculateDistanceKm, SEARCH_RADIUS_KM } from "../../../domain/geo";
import type { Profile } from "../../../domain/models/profile";
import { DAY_MS, type EpochMs, getLocalDate } from "../../../domain/time";
import { buildCandidate, type Candidate } from "./candidates";

/** A member who has not been seen for this long is not an eligible candidate. */
export const CANDIDATE_INACTIVITY_TIMEOUT_MS = 30 * DAY_MS;

/** Returns a predicate for the filters that an index entry can answer. `commitMatch` checks the others. */
export function createEligibilityCheck(
  profile: Profile,
  excludedUserIds: string[],
  nowMs: EpochMs,
): (candidate: Candidate) => boolean {
  const member = buildCandidate(profile, nowMs);
  const currentDate = getLocalDate(nowMs, profile.timeZone);
  const ineligibleUserIds = new Set([profile.userId, ...excludedUserIds]);

  function matchesPreferences(seeker: Candidate, other: Candidate): boolean {
    const otherAge = calculateAge(other.birthDate, currentDate);
    return (seeker.seekingMask & other.genderMask) !== 0 && otherAge >= seeker.ageMin && otherAge <= seeker.ageMax;
  }

  return (candidate) =>
    !ineligibleUserIds.has(candidate.userId) &&
    nowMs < candidate.lastSeenAt + CANDIDATE_INACTIVITY_TIMEOUT_MS &&
    matchesPreferences(member, candidate) &&
    matchesPreferences(candidate, member) &&
    calculateDistanceKm(member, candidate) <= SEARCH_RADIUS_KM;
}
