import { logger } from "firebase-functions";

import { deliverDueMatches } from "@/functions/src/matches/deliverDueMatches";
import { updateCandidateIndex } from "@/functions/src/matches/updateCandidateIndex";

import { createMember } from "../../factories/accounts";
import { getDocument, listDocuments, listNotificationTypes } from "../../support/documents";
import { listMatchedUserIds } from "../../support/listMatchedUserIds";
import { runAction } from "../../support/runAction";
import { setUpTestServer } from "../../support/setUpTestServer";

const server = setUpTestServer();

const IDLE_RUN = { processedCount: 0, failedCount: 0 };

/** Creates a member who is an eligible candidate and whom the job does not process. */
async function createCandidate() {
  const userId = await createMember(server);
  await server.getCollection("matchStates").doc(userId).update({ deliveryDueAt: null });
  return userId;
}

async function listIndexedUserIds() {
  return (await listDocuments(server, "candidateShards")).flatMap(({ entries }) => Object.keys(entries));
}

describe("deliverDueMatches", () => {
  it("delivers a match with a notification", async () => {
    const userId = await createMember(server);
    const candidateId = await createCandidate();

    await deliverDueMatches(server);

    expect(await listMatchedUserIds(server, userId)).toEqual([candidateId]);
    expect(await listNotificationTypes(server, userId)).toEqual(["matchDelivered"]);
  });

  it("processes a Plus member again after 8 hours and not 1 ms earlier", async () => {
    const [userId] = await Promise.all([createMember(server, { tier: "plus" }), createCandidate(), createCandidate()]);
    await deliverDueMatches(server);

    server.clock.advanceTime({ hours: 8, milliseconds: -1 });
    expect(await deliverDueMatches(server)).toEqual(IDLE_RUN);
    server.clock.advanceTime({ milliseconds: 1 });
    await deliverDueMatches(server);
    expect(await listMatchedUserIds(server, userId)).toHaveLength(2);
  });

  it("reschedules a member whom a profile change made due before their quota resets", async () => {
    const [userId] = await Promise.all([createMember(server), createCandidate(), createCandidate()]);
    await deliverDueMatches(server);
    await runAction(server, userId, "setMatchingPaused", { paused: false });

    await deliverDueMatches(server);

    const state = await getDocument(server, "matchStates", userId);
    expect(state.deliveryDueAt).toBe(Date.parse("2027-01-15T00:00:00Z"));
    expect(await listMatchedUserIds(server, userId)).toHaveLength(1);
  });

  it.each([
    [1, -1],
    [0, 0],
  ])("delivers %d matches at 7 days and %d ms after the last visit", async (expectedCount, milliseconds) => {
    const [userId] = await Promise.all([createMember(server), createCandidate()]);
    server.clock.advanceTime({ days: 7, milliseconds });

    await deliverDueMatches(server);

    expect(await listMatchedUserIds(server, userId)).toHaveLength(expectedCount);
  });

  it("removes the index entry of a member who has not been seen for 30 days", async () => {
    await createMember(server);
    server.clock.advanceTime({ days: 7 });
    await deliverDueMatches(server);
    server.clock.advanceTime({ days: 23 });

    await deliverDueMatches(server);

    expect(await listIndexedUserIds()).toEqual([]);
  });

  it("lets a visit restore a removed index entry", async () => {
    const userId = await createMember(server);
    server.clock.advanceTime({ days: 30 });
    await deliverDueMatches(server);

    await runAction(server, userId, "refreshMatches", {});

    expect(await listIndexedUserIds()).toEqual([userId]);
  });

  it("does not search an empty pool again in the next minutes", async () => {
    await createMember(server);
    await deliverDueMatches(server);

    server.clock.advanceTime({ minutes: 14 });

    expect(await deliverDueMatches(server)).toEqual(IDLE_RUN);
  });

  it("skips a paused member", async () => {
    await runAction(server, await createMember(server), "setMatchingPaused", { paused: true });

    expect(await deliverDueMatches(server)).toEqual(IDLE_RUN);
  });

  it("skips a member whose profile was removed from the index", async () => {
    const previousProfile = await getDocument(server, "profiles", await createMember(server));

    await server.firestore.runTransaction(async (transaction) => {
      updateCandidateIndex(server, transaction, { previousProfile, profile: null });
    });

    expect(await listIndexedUserIds()).toEqual([]);
    expect(await deliverDueMatches(server)).toEqual(IDLE_RUN);
  });

  it("delivers nothing to a suspended member who is still scheduled", async () => {
    const [userId] = await Promise.all([createMember(server), createCandidate()]);
    await server.getCollection("users").doc(userId).update({ status: "suspended" });

    await deliverDueMatches(server);

    expect(await listMatchedUserIds(server, userId)).toEqual([]);
  });

  it("serves the other members when one fails", async () => {
    const [userId, corruptUserId] = await Promise.all([createMember(server), createMember(server)]);
    await server.getCollection("usage").doc(corruptUserId).delete();
    jest.spyOn(logger, "error").mockImplementation();

    const result = await deliverDueMatches(server);

    expect(result).toEqual({ processedCount: 1, failedCount: 1 });
    expect(await listMatchedUserIds(server, userId)).toHaveLength(1);
  });

  it("delivers once when two runs overlap", async () => {
    const [userId] = await Promise.all([createMember(server), createCandidate(), createCandidate()]);

    await Promise.all([deliverDueMatches(server), deliverDueMatches(server)]);

    expect(await listMatchedUserIds(server, userId)).toHaveLength(1);
    expect(await listNotificationTypes(server, userId)).toEqual(["matchDelivered"]);
  });
});
