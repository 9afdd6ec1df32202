import type { Transaction } from "firebase-admin/firestore";

import type { Profile } from "../../../domain/models/profile";
import { buildProfileSummary } from "../../../domain/profileSummary";
import type { ServerContext } from "../core/context";
import { updateCandidateIndex } from "../matches/updateCandidateIndex";
import { getBlurredPhotos, listPhotos } from "../photos/profilePhotos";

/** Writes `profile` with its summary and its candidate index entry. It reads first, so call it before other writes. */
export async function saveProfile(
  context: ServerContext,
  transaction: Transaction,
  { previousProfile, profile }: { previousProfile: Profile | null; profile: Profile },
): Promise<void> {
  const photos = await listPhotos(context, transaction, profile.userId);
  const summary = buildProfileSummary(profile, getBlurredPhotos(photos), context.clock.getCurrentTimeMs());

  transaction.set(context.getCollection("profiles").doc(profile.userId), profile);
  transaction.set(context.getCollection("profileSummaries").doc(profile.userId), summary);
  updateCandidateIndex(context, transaction, { previousProfile, profile });
}
