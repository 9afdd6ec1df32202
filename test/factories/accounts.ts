import { randomUUID } from "node:crypto";

import type { Tier } from "@/domain/models/plan";
import type { Profile } from "@/domain/models/profile";
import { buildEmptyUsage } from "@/domain/models/usage";
import type { User } from "@/domain/models/user";
import type { Venue } from "@/domain/models/venue";
import { buildProfileSummary } from "@/domain/profileSummary";
import { DAY_MS } from "@/domain/time";
import { updateVenueIndex } from "@/functions/src/booking/updateVenueIndex";
import { updateCandidateIndex } from "@/functions/src/matches/updateCandidateIndex";

import { buildProfile, buildUser, buildVenue } from "../builders/accounts";
import { buildVenueSubmission } from "../builders/partners";
import type { TestServer } from "../support/TestServer";

/** Creates the Auth record and the user document, and returns the user id. */
export async function createUser(server: TestServer, overrides: Partial<User> = {}): Promise<string> {
  const user = buildUser(overrides.id ?? randomUUID(), overrides);
  await server.auth.importUsers([{ uid: user.id, customClaims: { role: user.role } }]);
  await server.getCollection("users").doc(user.id).set(user);
  return user.id;
}

export async function setTier(server: TestServer, userId: string, tier: Tier): Promise<void> {
  const expiresAt = server.clock.getCurrentTimeMs() + 30 * DAY_MS;
  await server.getCollection("plans").doc(userId).set({ userId, tier, period: "month", expiresAt });
}

export interface MemberOptions extends Partial<Profile> {
  tier?: Tier;
}

/** Creates an onboarded member with no photo, and returns the user id. */
export async function createMember(
  server: TestServer,
  { tier = "free", ...overrides }: MemberOptions = {},
): Promise<string> {
  const profile = buildProfile(overrides.userId ?? randomUUID(), { ...server.city, ...overrides });
  const userId = await createUser(server, { id: profile.userId, birthDate: profile.birthDate });
  const summary = buildProfileSummary(profile, [], server.clock.getCurrentTimeMs());

  await server.firestore.runTransaction((transaction) => {
    transaction.set(server.getCollection("profiles").doc(userId), profile);
    transaction.set(server.getCollection("profileSummaries").doc(userId), summary);
    transaction.set(server.getCollection("usage").doc(userId), buildEmptyUsage(userId));
    updateCandidateIndex(server, transaction, { previousProfile: null, profile });
    return Promise.resolve();
  });
  if (tier !== "free") {
    await setTier(server, userId, tier);
  }
  return userId;
}

/** Creates an approved venue with two tables and no slots, and its owner. */
export async function createVenue(server: TestServer, overrides: Partial<Venue> = {}): Promise<Venue> {
  const venue = buildVenue(randomUUID(), randomUUID(), { ...server.city, ...overrides });
  await createUser(server, { id: venue.ownerId, role: "venue", requestedRole: "venue", venueId: venue.id });
  await server.firestore.runTransaction(async (transaction) => {
    transaction.set(server.getCollection("venues").doc(venue.id), venue);
    transaction.set(server.getCollection("submissions").doc(venue.id), buildVenueSubmission(venue));
    updateVenueIndex(server, transaction, venue);
  });
  return venue;
}
