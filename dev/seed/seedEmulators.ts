import { createKeyedHash } from "@/functions/src/core/createKeyedHash";
import { createMember } from "@/test/factories/accounts";
import { addProfilePhoto } from "@/test/factories/photos";
import type { TestServer } from "@/test/support/TestServer";

import { TEST_LOGINS } from "../testLogins";
import { seedDates } from "./seedDates";
import { seedMembers } from "./seedMembers";
import { seedPartners } from "./seedPartners";
import { seedVenues } from "./seedVenues";

async function seedLoginMembers(server: TestServer): Promise<void> {
  const { freeMember, plusMember, proMember } = TEST_LOGINS;
  await createMember(server, { userId: freeMember.userId, seeking: ["man"], ageMax: 40 });
  await createMember(server, {
    userId: plusMember.userId,
    tier: "plus",
    firstName: "Theo",
    gender: "man",
    birthDate: "1995-03-08",
    seeking: ["woman"],
    values: ["honesty", "curiosity", "humour", "adventure", "kindness"],
    tastes: ["japanese", "french", "liveMusic", "cinema"],
  });
  await createMember(server, {
    userId: proMember.userId,
    tier: "pro",
    firstName: "Priya",
    birthDate: "1992-11-21",
    pace: "quick",
    values: ["ambition", "growth", "family", "humour", "generosity"],
    tastes: ["indian", "spanish", "travel", "dancing", "comedy"],
  });
  for (const [portraitIndex, { userId }] of [plusMember, freeMember, proMember].entries()) {
    await addProfilePhoto(server, userId, portraitIndex);
  }
}

/** Fills empty emulators with a city of members and venues, and the test logins. */
export async function seedEmulators(server: TestServer): Promise<void> {
  await seedLoginMembers(server);
  const userIdsByName = await seedMembers(server);
  const venue = await seedVenues(server, TEST_LOGINS.venue.userId);
  await seedPartners(server);

  const loginIds = Object.values(TEST_LOGINS).map(({ userId }) => userId);
  for (const userId of loginIds) {
    const contactId = createKeyedHash(server, `${userId}@example.com`);
    await server.getCollection("contacts").doc(contactId).set({ userId, isSuspended: false });
  }
  await seedDates(server, userIdsByName, venue);
}
