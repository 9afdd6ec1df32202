import type { ActionInput } from "@/domain/actions";
import type { User } from "@/domain/models/user";

import { buildProfile } from "./accounts";

/** Overrides for `buildUser` that give an account at the age gate. */
export const NEW_USER_FIELDS: Partial<User> = {
  status: "registering",
  birthDate: null,
  consentedAt: null,
  requestedRole: null,
  onboardedAt: null,
};

type ProfileInput = ActionInput<"updateProfile">;

/** The answers that give the profile of `buildProfile`. */
export function buildProfileInput(overrides: Partial<ProfileInput> = {}): ProfileInput {
  const { firstName, gender, seeking, ageMin, ageMax, cityId, values, pace, tastes } = buildProfile("maya");
  return { firstName, gender, seeking, ageMin, ageMax, cityId, values, pace, tastes, ...overrides };
}
