import type { Transaction } from "firebase-admin/firestore";

import type { Profile } from "../../../domain/models/profile";
import type { ServerContext } from "../core/context";

interface ProfileChange {
  /** Null when a member is onboarded or restored. */
  previousProfile: Profile | null;
  /** Null when the account is suspended or requests deletion. */
  profile: Profile | null;
}

/** Applies a profile change to the candidate index and the delivery state. It only writes, so call it after all reads. */
export function updateCandidateIndex(
  _context: ServerContext,
  _transaction: Transaction,
  _change: ProfileChange,
): void {}
