import { logger } from "firebase-functions";

import { HOUR_MS, MINUTE_MS } from "@/domain/time";

import { buildProfile } from "../../builders/accounts";
import { createMember, setTier } from "../../factories/accounts";
import { getDocument, listDocuments, listNotificationTypes } from "../../support/documents";
import { listMatchedUserIds } from "../../support/listMatchedUserIds";
import { runAction } from "../../support/runAction";
import { setUpTestServer } from "../../support/setUpTestServer";

const server = setUpTestServer();

const BRISBANE_CITY_ID = 2174003;

function refreshMatches(userId: string) {
  return runAction(server, userId, "refreshMatches", {});
}

async function refreshAt(time: string, userId: string) {
  server.clock.setTime(time);
  return (await refreshMatches(userId)).status;
}

function createCandidates(candidateCount: number) {
  return Promise.all(Array.from({ length: candidateCount }, () => createMember(server)));
}

describe("refreshMatches", () => {
  it("delivers a match to the caller only", async () => {
    const userId = await createMember(server);
    const candidateId = await createMember(server);

    const result = await refreshMatches(userId);

    expect(result).toEqual({ status: "delivered", retryAfterMs: 12 * HOUR_MS });
    expect(await listDocuments(server, "matches")).toMatchObject([
      { userA: userId, userB: candidateId, deliveredTo: userId, status: "new" },
    ]);
    expect(await getDocument(server, "usage", candidateId)).toMatchObject({ matches: null });
  });

  it("does not notify a member who asked for the match", async () => {
    const userId = await createMember(server);
    await createMember(server);

    await refreshMatches(userId);

    expect(await listNotificationTypes(server, userId)).toEqual([]);
  });

  it("asks the model of the member's tier for the reason", async () => {
    const userId = await createMember(server, { tier: "pro" });
    await createMember(server);
    const generateText = jest.spyOn(server.languageModel, "generateText").mockResolvedValue("You both love ramen.");

    await refreshMatches(userId);

    expect(generateText.mock.calls[0]?.[0]).toMatchObject({ task: "matchReason", modelTier: "advanced" });
    expect(await listDocuments(server, "matches")).toMatchObject([{ reason: "You both love ramen." }]);
  });

  it("delivers with a reason from the shared values when the model fails", async () => {
    const userId = await createMember(server);
    await createMember(server);
    jest.spyOn(logger, "error").mockImplementation();
    jest.spyOn(server.languageModel, "generateText").mockRejectedValue(new Error("Injected model failure"));

    await refreshMatches(userId);

    expect(await listDocuments(server, "matches")).toMatchObject([{ reason: expect.stringContaining("honesty") }]);
  });

  it("updates the age in the summary on the member's birthday", async () => {
    const userId = await createMember(server, { birthDate: "1997-01-15" });

    await refreshAt("2027-01-15T00:00:00Z", userId);

    expect(await getDocument(server, "profileSummaries", userId)).toMatchObject({ age: 30 });
  });

  it("writes the index entry at most once a day", async () => {
    const userId = await createMember(server);
    await refreshAt("2027-01-15T08:00:00Z", userId);
    const shards = await listDocuments(server, "candidateShards");

    await refreshAt("2027-01-15T20:00:00Z", userId);

    expect(await listDocuments(server, "candidateShards")).toEqual(shards);
  });

  it("delivers nothing to a paused member", async () => {
    const userId = await createMember(server, { paused: true });
    await createMember(server);

    expect(await refreshMatches(userId)).toEqual({ status: "paused", retryAfterMs: null });
  });
});

describe("the match quota", () => {
  it("gives a free member in Brisbane one match for visits at 09:00 and 11:00", async () => {
    const userId = await createMember(server, { timeZone: "Australia/Brisbane" });
    await createCandidates(2);

    await refreshAt("2027-01-15T09:00:00+10:00", userId);
    await refreshAt("2027-01-15T11:00:00+10:00", userId);

    expect(await listMatchedUserIds(server, userId)).toHaveLength(1);
  });

  it.each([
    ["Free at local midnight", "free", "2027-01-14T23:00:00Z", "2027-01-15T00:00:00Z"],
    ["Free after a 23-hour day", "free", "2027-03-28T00:00:00Z", "2027-03-28T23:00:00Z"],
    ["Free after a 25-hour day", "free", "2027-10-30T23:00:00Z", "2027-11-01T00:00:00Z"],
    ["Plus after 8 hours, across midnight", "plus", "2027-01-14T23:00:00Z", "2027-01-15T07:00:00Z"],
    ["Plus after 8 hours, across a clock change", "plus", "2027-03-28T00:00:00Z", "2027-03-28T08:00:00Z"],
    ["Pro after 4 hours", "pro", "2027-01-14T12:00:00Z", "2027-01-14T16:00:00Z"],
  ] as const)("allows the next match for %s and not 1 ms earlier", async (_title, tier, firstTime, nextTime) => {
    server.clock.setTime(firstTime);
    const userId = await createMember(server, { tier });
    await createCandidates(2);
    await refreshMatches(userId);

    server.clock.setTime(Date.parse(nextTime) - 1);
    expect(await refreshMatches(userId)).toEqual({ status: "notDue", retryAfterMs: 1 });
    expect(await refreshAt(nextTime, userId)).toBe("delivered");
  });

  it("gives Plus no fourth match in the last hour of a 25-hour day", async () => {
    server.clock.setTime("2027-10-30T23:00:00Z");
    const userId = await createMember(server, { tier: "plus" });
    await createCandidates(4);
    for (const time of ["2027-10-30T23:00:00Z", "2027-10-31T07:00:00Z", "2027-10-31T15:00:00Z"]) {
      await refreshAt(time, userId);
    }

    expect(await refreshAt("2027-10-31T23:00:00Z", userId)).toBe("notDue");
  });

  it("does not accumulate missed matches", async () => {
    const userId = await createMember(server);
    await createCandidates(2);

    await refreshAt("2027-01-19T12:00:00Z", userId);

    expect(await refreshAt("2027-01-19T13:00:00Z", userId)).toBe("notDue");
  });

  it("keeps the reset time after a move to a city where midnight comes sooner", async () => {
    const userId = await createMember(server);
    await createMember(server);
    await refreshMatches(userId);

    await runAction(server, userId, "updateProfile", buildProfile(userId, { cityId: BRISBANE_CITY_ID }));

    server.clock.setTime("2027-01-15T01:00:00+10:00");
    expect(await refreshMatches(userId)).toEqual({ status: "notDue", retryAfterMs: 9 * HOUR_MS });
  });

  it("spaces the first match after an upgrade from the last free one", async () => {
    const userId = await createMember(server);
    await createCandidates(2);
    await refreshMatches(userId);

    await setTier(server, userId, "plus");

    expect(await refreshMatches(userId)).toEqual({ status: "notDue", retryAfterMs: 8 * HOUR_MS });
  });

  it("applies the free quota once the plan has expired", async () => {
    const userId = await createMember(server, { tier: "pro" });
    await createCandidates(2);
    await refreshAt("2027-02-13T08:00:00Z", userId);

    expect(await refreshAt("2027-02-13T12:00:00Z", userId)).toBe("notDue");
  });

  it("delivers one match to parallel refreshes with one left", async () => {
    const userId = await createMember(server);
    await createCandidates(5);

    await Promise.all(Array.from({ length: 5 }, () => refreshMatches(userId)));

    expect(await listMatchedUserIds(server, userId)).toHaveLength(1);
  });
});

describe("an empty pool", () => {
  it("spends no quota", async () => {
    const userId = await createMember(server);

    const result = await refreshMatches(userId);

    expect(result).toEqual({ status: "noCandidates", retryAfterMs: 15 * MINUTE_MS });
    expect(await getDocument(server, "usage", userId)).toMatchObject({ matches: null, lastMatchAt: null });
  });

  it("is searched again after 15 minutes and not 1 ms earlier", async () => {
    const userId = await createMember(server);
    await refreshMatches(userId);
    await createMember(server);

    expect(await refreshAt("2027-01-14T12:14:59.999Z", userId)).toBe("noCandidates");
    expect(await refreshAt("2027-01-14T12:15:00Z", userId)).toBe("delivered");
  });

  it("is searched again at once after a profile edit", async () => {
    const userId = await createMember(server, { ageMax: 25 });
    await createMember(server);
    await refreshMatches(userId);

    await runAction(server, userId, "updateProfile", buildProfile(userId, { ageMax: 40 }));

    expect(await refreshMatches(userId)).toMatchObject({ status: "delivered" });
  });
});
