import type { CalendarDate, EpochMs } from "../time";

/** The version of the server's data format. Each user document records the version that its data is stored in. */
const DATA_FORMAT_VERSION = 1;

/** Replaces an erased user's id in the documents that other users keep. */
export const ERASED_USER_ID = "erased";

export type Role = "member" | "venue" | "coach" | "reviewer";

/** An account is `registering` until it has passed the age gate and accepted the terms. */
export type AccountStatus = "registering" | "active" | "underage" | "suspended" | "deleting";

/** `users/{userId}` */
export interface User {
  id: string;
  formatVersion: number;
  role: Role;
  status: AccountStatus;
  email: string | null;
  phone: string | null;
  birthDate: CalendarDate | null;
  consentedAt: EpochMs | null;
  /** The role chosen at the consent step. It selects onboarding or an application, and grants nothing. */
  requestedRole: Exclude<Role, "reviewer"> | null;
  /** When the user completed onboarding, submitted a first application or became a reviewer. */
  onboardedAt: EpochMs | null;
  venueId: string | null;
  emailNotificationsEnabled: boolean;
  suspendedAt: EpochMs | null;
  /** Set with each suspension, restoration or deletion request, until `applyStatusEffects` has completed. */
  statusEffectsDueAt: EpochMs | null;
  createdAt: EpochMs;
  deletionRequestedAt: EpochMs | null;
  /** When `eraseDeletedAccounts` next processes the account. */
  eraseAt: EpochMs | null;
}

export function buildNewUser(fields: Pick<User, "id" | "email" | "phone" | "createdAt">): User {
  return {
    ...fields,
    formatVersion: DATA_FORMAT_VERSION,
    role: "member",
    status: "registering",
    birthDate: null,
    consentedAt: null,
    requestedRole: null,
    onboardedAt: null,
    venueId: null,
    emailNotificationsEnabled: true,
    suspendedAt: null,
    statusEffectsDueAt: null,
    deletionRequestedAt: null,
    eraseAt: null,
  };
}
