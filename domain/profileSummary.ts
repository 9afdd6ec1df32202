import { calculateAge } from "./age";
import type { BlurredPhoto, Profile, ProfileSummary } from "./models/profile";
import { type EpochMs, getLocalDate } from "./time";

export function buildProfileSummary(profile: Profile, photos: BlurredPhoto[], nowMs: EpochMs): ProfileSummary {
  const { userId, firstName, city, values, pace, tastes } = profile;
  const age = calculateAge(profile.birthDate, getLocalDate(nowMs, profile.timeZone));
  return { userId, firstName, age, city, values, pace, tastes, photos };
}
