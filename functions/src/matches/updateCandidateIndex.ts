import { FieldValue, type Transaction } from "firebase-admin/firestore";

import { getCellId } from "../../../domain/geoCells";
import type { Profile } from "../../../domain/models/profile";
import type { ServerContext } from "../core/context";
import { buildCandidate, encodeCandidate } from "./candidates";
import { getShardId } from "./candidateShards";

interface ProfileChange {
  /** Null when a member is onboarded or restored. */
  previousProfile: Profile | null;
  /** Null when the account is suspended or requests deletion. */
  profile: Profile | null;
}

/** Applies a profile change to the candidate index and the delivery state. It only writes, so call it after all reads. */
export function updateCandidateIndex(
  context: ServerContext,
  transaction: Transaction,
  { previousProfile, profile }: ProfileChange,
): void {
  const nowMs = context.clock.getCurrentTimeMs();
  const matchStates = context.getCollection("matchStates");
  const isIndexed = profile !== null && !profile.paused;

  function writeEntry(owner: Profile, entry: string | FieldValue): void {
    const shardRef = context.getCollection("candidateShards").doc(getShardId(owner));
    transaction.set(shardRef, { cellId: getCellId(owner), entries: { [owner.userId]: entry } }, { merge: true });
  }

  if (previousProfile !== null && (!isIndexed || getCellId(previousProfile) !== getCellId(profile))) {
    writeEntry(previousProfile, FieldValue.delete());
  }
  if (isIndexed) {
    writeEntry(profile, encodeCandidate(buildCandidate(profile, nowMs)));
  }

  if (profile !== null) {
    const { userId } = profile;
    const state = { userId, lastSeenAt: nowMs, deliveryDueAt: isIndexed ? nowMs : null, searchRetryAt: null };
    transaction.set(matchStates.doc(userId), state, { merge: true });
  } else if (previousProfile !== null) {
    const { userId } = previousProfile;
    transaction.set(matchStates.doc(userId), { userId, deliveryDueAt: null }, { merge: true });
  }
}
