import type { Tier } from "@/domain/models/plan";
import { buildEmptyUsage } from "@/domain/models/usage";
import type { User } from "@/domain/models/user";
import { DAY_MS } from "@/domain/time";
import { buildProfile, buildSummary, buildUser, buildVenue } from "@/test/builders/accounts";
import { createFakeBackend } from "@/test/fakes/createFakeBackend";

export const USER_ID = "maya";
export const OTHER_USER_ID = "theo";
export const VENUE_ID = "marlowes";

/** A backend on which `USER_ID` is signed in and has only a user document. */
export function createAccountBackend(overrides: Partial<User> = {}) {
  const backend = createFakeBackend();
  backend.setDocument("users", USER_ID, buildUser(USER_ID, overrides));
  backend.setUserId(USER_ID);
  return backend;
}

/** A backend on which the member Maya is signed in and can read the summary of Theo. */
export function createMemberBackend(tier: Tier = "free") {
  const backend = createAccountBackend();
  backend.setDocument("profiles", USER_ID, buildProfile(USER_ID));
  backend.setDocument("profileSummaries", USER_ID, buildSummary(USER_ID));
  backend.setDocument("profileSummaries", OTHER_USER_ID, buildSummary(OTHER_USER_ID, { firstName: "Theo", age: 31 }));
  backend.setDocument("usage", USER_ID, buildEmptyUsage(USER_ID));
  if (tier !== "free") {
    backend.setDocument("plans", USER_ID, {
      userId: USER_ID,
      tier,
      period: "month",
      expiresAt: Date.now() + 30 * DAY_MS,
    });
  }
  return backend;
}

/** A backend on which the owner of the approved venue `VENUE_ID` is signed in. */
export function createVenueBackend() {
  const backend = createAccountBackend({ role: "venue", requestedRole: "venue", venueId: VENUE_ID });
  backend.setDocument("venues", VENUE_ID, buildVenue(VENUE_ID, USER_ID));
  return backend;
}
