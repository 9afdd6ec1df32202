import type { Role, User } from "./models/user";

export type AccountStage =
  | "birthDate"
  | "consent"
  | "underage"
  | "suspended"
  | "deleting"
  | "memberOnboarding"
  | "venueOnboarding"
  | "coachOnboarding"
  | Role;

/** Returns the step of registration that `user` is at, or their role once they are onboarded. */
export function getAccountStage(user: User): AccountStage {
  if (user.status === "registering") {
    return user.birthDate === null ? "birthDate" : "consent";
  }
  if (user.status !== "active") {
    return user.status;
  }
  return user.onboardedAt === null ? `${user.requestedRole ?? "member"}Onboarding` : user.role;
}
