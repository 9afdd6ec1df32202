import { createBitMask } from "../../../domain/bitMask";
import { createProfileMasks, type TraitMasks } from "../../../domain/matchScore";
import type { Profile } from "../../../domain/models/profile";
import { GENDERS } from "../../../domain/options";
import type { EpochMs } from "../../../domain/time";

/** The fields of a member that eligibility and the score depend on. */
export interface Candidate
  extends TraitMasks, Pick<Profile, "userId" | "birthDate" | "ageMin" | "ageMax" | "lat" | "lng"> {
  genderMask: number;
  seekingMask: number;
  lastSeenAt: EpochMs;
}

/** The stored format of an index entry: append to it, but never reorder or remove an element. */
type CandidateTuple = [
  birthDate: string,
  ageMin: number,
  ageMax: number,
  lat: number,
  lng: number,
  genderMask: number,
  seekingMask: number,
  values: number,
  paces: number,
  cuisines: number,
  activities: number,
  lastSeenAt: EpochMs,
];

export function buildCandidate(profile: Profile, lastSeenAt: EpochMs): Candidate {
  const { userId, birthDate, ageMin, ageMax, lat, lng } = profile;
  const genderMask = createBitMask(GENDERS, [profile.gender]);
  const seekingMask = createBitMask(GENDERS, profile.seeking);
  const traitMasks = createProfileMasks(profile);
  return { userId, birthDate, ageMin, ageMax, lat, lng, genderMask, seekingMask, ...traitMasks, lastSeenAt };
}

export function encodeCandidate(candidate: Candidate): string {
  const tuple: CandidateTuple = [
    candidate.birthDate,
    candidate.ageMin,
    candidate.ageMax,
    candidate.lat,
    candidate.lng,
    candidate.genderMask,
    candidate.seekingMask,
    candidate.values,
    candidate.paces,
    candidate.cuisines,
    candidate.activities,
    candidate.lastSeenAt,
  ];
  return JSON.stringify(tuple);
}

export function decodeCandidate(userId: string, entry: string): Candidate {
  const tuple = JSON.parse(entry) as CandidateTuple;
  return {
    userId,
    birthDate: tuple[0],
    ageMin: tuple[1],
    ageMax: tuple[2],
    lat: tuple[3],
    lng: tuple[4],
    genderMask: tuple[5],
    seekingMask: tuple[6],
    values: tuple[7],
    paces: tuple[8],
    cuisines: tuple[9],
    activities: tuple[10],
    lastSeenAt: tuple[11],
  };
}
