import type { Profile } from "@/domain/models/profile";
import type { Trait } from "@/domain/options";
import { buildEmptyPair, getPairId } from "@/domain/pairs";

import { BRISTOL, buildProfile } from "../../builders/accounts";
import { createMember } from "../../factories/accounts";
import { createPendingRequest } from "../../factories/dates";
import { createMatch } from "../../factories/matches";
import { listDocuments } from "../../support/documents";
import { listMatchedUserIds } from "../../support/listMatchedUserIds";
import { runAction } from "../../support/runAction";
import { setUpTestServer } from "../../support/setUpTestServer";

const server = setUpTestServer();

const LONDON_CITY_ID = 2643743;

async function getRefreshStatus(userId: string) {
  return (await runAction(server, userId, "refreshMatches", {})).status;
}

async function getNextCandidateIds(userId: string) {
  await runAction(server, userId, "refreshMatches", {});
  return listMatchedUserIds(server, userId);
}

async function setMemory(userId: string, liked: Trait[], disliked: Trait[]) {
  await server.getCollection("preferenceMemories").doc(userId).set({ userId, liked, disliked, updatedAt: 0 });
}

describe("eligibility", () => {
  // Both members are 30-year-old women by default, on 2027-01-14.
  it.each<[string, Partial<Profile>, Partial<Profile>]>([
    ["is 30 years 11 months old for ageMax=30", { ageMax: 30 }, { birthDate: "1996-02-14" }],
    ["reaches ageMin today", { ageMin: 30 }, { birthDate: "1997-01-14" }],
    ["seeks and is sought", { seeking: ["nonBinary"] }, { gender: "nonBinary", seeking: ["woman"] }],
    ["lives 39.9 km away", {}, { lat: BRISTOL.lat + 0.359 }],
  ])("includes a candidate who %s", async (_title, memberFields, candidateFields) => {
    const userId = await createMember(server, memberFields);
    await createMember(server, candidateFields);

    expect(await getRefreshStatus(userId)).toBe("delivered");
  });

  it.each<[string, Partial<Profile>, Partial<Profile>]>([
    ["passes ageMax today", { ageMax: 30 }, { birthDate: "1996-01-14" }],
    ["reaches ageMin tomorrow", { ageMin: 30 }, { birthDate: "1997-01-15" }],
    ["seeks someone older", {}, { ageMin: 31 }],
    ["seeks someone younger", {}, { ageMax: 29 }],
    ["is of a gender that the member does not seek", { seeking: ["man"] }, {}],
    ["does not seek the member's gender", {}, { seeking: ["man", "nonBinary"] }],
    ["lives 40.1 km away", {}, { lat: BRISTOL.lat + 0.361 }],
    ["is paused", {}, { paused: true }],
  ])("excludes a candidate who %s", async (_title, memberFields, candidateFields) => {
    const userId = await createMember(server, memberFields);
    await createMember(server, candidateFields);

    expect(await getRefreshStatus(userId)).toBe("noCandidates");
  });

  it.each([
    [-1, "delivered"],
    [0, "noCandidates"],
  ])("at 30 days and %d ms after the candidate was seen gives status=%s", async (milliseconds, expectedStatus) => {
    const userId = await createMember(server);
    await createMember(server);

    server.clock.advanceTime({ days: 30, milliseconds });

    expect(await getRefreshStatus(userId)).toBe(expectedStatus);
  });

  it("excludes a candidate from an expired match", async () => {
    const userId = await createMember(server);
    await createMatch(server, userId, await createMember(server));

    server.clock.advanceTime({ days: 8 });

    expect(await getRefreshStatus(userId)).toBe("noCandidates");
  });

  it("includes a candidate who has an unanswered match with the member", async () => {
    const userId = await createMember(server);
    await createMatch(server, await createMember(server), userId);

    expect(await getRefreshStatus(userId)).toBe("delivered");
  });

  it("excludes the sender of a request", async () => {
    const { recipientId } = await createPendingRequest(server);

    expect(await getRefreshStatus(recipientId)).toBe("noCandidates");
  });

  it("excludes a candidate who has blocked the member", async () => {
    const userId = await createMember(server);
    const blockerId = await createMember(server);
    await createMatch(server, blockerId, userId);

    await runAction(server, blockerId, "blockUser", { userId });

    expect(await getRefreshStatus(userId)).toBe("noCandidates");
  });
});

describe("a stale index entry", () => {
  it.each(["suspended", "deleting"] as const)("of a %s account is skipped for the next candidate", async (status) => {
    const userId = await createMember(server);
    const bestCandidateId = await createMember(server);
    const nextCandidateId = await createMember(server, { pace: "quick" });

    await server.getCollection("users").doc(bestCandidateId).update({ status });

    expect(await getNextCandidateIds(userId)).toEqual([nextCandidateId]);
  });

  it("is rechecked against the candidate's profile", async () => {
    const userId = await createMember(server);
    const candidateId = await createMember(server);

    await server.getCollection("profiles").doc(candidateId).update({ ageMax: 25 });

    expect(await getRefreshStatus(userId)).toBe("noCandidates");
  });

  it("is rechecked against a block in the pair document", async () => {
    const memberIds = await Promise.all([createMember(server), createMember(server)]);
    const pair = { ...buildEmptyPair(memberIds), blockedBy: [memberIds[0]] };

    await server.getCollection("pairs").doc(getPairId(memberIds)).set(pair);

    expect(await getRefreshStatus(memberIds[0])).toBe("noCandidates");
  });

  it("is not left in the previous cell by a change of city", async () => {
    const userId = await createMember(server);

    await runAction(server, userId, "updateProfile", buildProfile(userId, { cityId: LONDON_CITY_ID }));

    const shards = await listDocuments(server, "candidateShards");
    expect(shards.filter(({ entries }) => userId in entries)).toMatchObject([{ cellId: "r141c89" }]);
  });
});

describe("preference memory", () => {
  it("raises a candidate with a liked trait over a slightly better score", async () => {
    const userId = await createMember(server);
    await createMember(server);
    const dancerId = await createMember(server, { tastes: ["japanese", "italian", "liveMusic", "hiking", "dancing"] });

    await setMemory(userId, ["dancing"], []);

    expect(await getNextCandidateIds(userId)).toEqual([dancerId]);
  });

  it("lowers a candidate with a disliked trait", async () => {
    const userId = await createMember(server);
    await createMember(server);
    const nonHikerId = await createMember(server, { tastes: ["japanese", "italian", "liveMusic"] });

    await setMemory(userId, [], ["hiking"]);

    expect(await getNextCandidateIds(userId)).toEqual([nonHikerId]);
  });

  it("does not close a gap of 0.2", async () => {
    const userId = await createMember(server);
    const bestCandidateId = await createMember(server);
    await createMember(server, { pace: "quick" });

    await setMemory(userId, ["quick"], []);

    expect(await getNextCandidateIds(userId)).toEqual([bestCandidateId]);
  });
});
