import type { Profile } from "@/domain/models/profile";
import { buildEmptyUsage } from "@/domain/models/usage";
import { buildProfileSummary } from "@/domain/profileSummary";
import { updateCandidateIndex } from "@/functions/src/matches/updateCandidateIndex";

import { buildUser } from "../builders/accounts";
import type { TestServer } from "../support/TestServer";

/** Creates many onboarded members in one transaction. They have no Auth record, so they cannot sign in. */
export function createIndexedMembers(server: TestServer, profiles: Profile[]): Promise<void> {
  const nowMs = server.clock.getCurrentTimeMs();

  return server.firestore.runTransaction(async (transaction) => {
    for (const profile of profiles) {
      const { userId, birthDate } = profile;
      transaction
        .set(server.getCollection("users").doc(userId), buildUser(userId, { birthDate }))
        .set(server.getCollection("profiles").doc(userId), profile)
        .set(server.getCollection("profileSummaries").doc(userId), buildProfileSummary(profile, [], nowMs))
        .set(server.getCollection("usage").doc(userId), buildEmptyUsage(userId));
      updateCandidateIndex(server, transaction, { previousProfile: null, profile });
    }
  });
}
