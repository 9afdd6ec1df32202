import type { ProfileSummary } from "../../../../domain/models/profile";

export type PromptProfile = Pick<ProfileSummary, "firstName" | "age" | "city" | "values" | "pace" | "tastes">;

/** The allowlist of what a prompt may hold about a member. It excludes the user id and every photo. */
export function buildPromptProfile({ firstName, age, city, values, pace, tastes }: ProfileSummary): PromptProfile {
  return { firstName, age, city, values, pace, tastes };
}
