import { HOUR_MS } from "@/domain/time";
import { buildWindows } from "@/test/builders/dates";
import { createMember } from "@/test/factories/accounts";
import { createPendingRequest } from "@/test/factories/dates";
import { createMatch } from "@/test/factories/matches";
import { getPairDocument, listNotificationsByParty } from "@/test/support/bookingState";
import { getDocument, listDocuments } from "@/test/support/documents";
import { runAction } from "@/test/support/runAction";
import { setUpTestServer } from "@/test/support/setUpTestServer";
import { START_TIME_MS } from "@/test/support/startTime";

import { createMatchedCandidate, sendRequest } from "./sendRequest";

const server = setUpTestServer();

async function createMatchedMembers() {
  const senderId = await createMember(server);
  return { senderId, ...(await createMatchedCandidate(server, senderId)) };
}

describe("sendDateRequest", () => {
  it("stores a pending request that expires in 48 hours", async () => {
    const { senderId, otherUserId, matchId } = await createMatchedMembers();

    const { requestId } = await sendRequest(server, senderId, { otherUserId, matchId });

    expect(await getDocument(server, "dateRequests", requestId)).toMatchObject({
      status: "pending",
      memberIds: [senderId, otherUserId],
      firstNames: { [senderId]: "Maya", [otherUserId]: "Theo" },
      timeZone: "Europe/London",
      expiresAt: Date.parse("2027-01-16T12:00:00Z"),
      deadlineAt: Date.parse("2027-01-16T12:00:00Z"),
    });
  });

  it("stores the windows earliest first", async () => {
    const { senderId, otherUserId, matchId } = await createMatchedMembers();
    const [earlier, later] = buildWindows();

    const { requestId } = await sendRequest(server, senderId, { otherUserId, matchId, windows: [later, earlier] });

    expect(await getDocument(server, "dateRequests", requestId)).toMatchObject({ windows: [earlier, later] });
  });

  it("notifies only the recipient", async () => {
    const request = await createPendingRequest(server);

    expect(await listNotificationsByParty(server, request)).toEqual({
      sender: [],
      recipient: ["requestReceived"],
      venue: [],
    });
  });

  it("marks the match as requested", async () => {
    await createPendingRequest(server);

    expect(await listDocuments(server, "matches")).toMatchObject([{ status: "requested" }]);
  });

  it("excludes the sender from the recipient's matches", async () => {
    const { senderId, recipientId } = await createPendingRequest(server);

    expect(await getDocument(server, "matchStates", recipientId)).toMatchObject({ excludedUserIds: [senderId] });
  });

  it("gives the recipient access to the sender's summary", async () => {
    const request = await createPendingRequest(server);

    expect((await getPairDocument(server, request)).summaryAccessExpiresAt).toHaveProperty(request.recipientId);
  });

  it("counts a repeated call once and returns the same request", async () => {
    const { senderId, otherUserId, matchId } = await createMatchedMembers();
    const firstResult = await sendRequest(server, senderId, { otherUserId, matchId });

    const secondResult = await sendRequest(server, senderId, { otherUserId, matchId });

    expect(secondResult).toEqual(firstResult);
    expect(await getDocument(server, "usage", senderId)).toMatchObject({ requestSentTimes: [START_TIME_MS] });
  });

  it("rejects a different request while one is live", async () => {
    const { senderId, otherUserId, matchId } = await createMatchedMembers();
    await sendRequest(server, senderId, { otherUserId, matchId });

    const result = sendRequest(server, senderId, { otherUserId, matchId, venueType: "cafe" });

    await expect(result).rejects.toMatchObject({ reason: "requestAlreadyLive" });
  });

  it("rejects the recipient's own request while one is live", async () => {
    const { senderId, otherUserId, matchId } = await createMatchedMembers();
    const reverseMatchId = await createMatch(server, otherUserId, senderId);
    await sendRequest(server, senderId, { otherUserId, matchId });

    const result = sendRequest(server, otherUserId, { otherUserId: senderId, matchId: reverseMatchId });

    await expect(result).rejects.toMatchObject({ reason: "requestAlreadyLive" });
  });

  it("validates the windows against the server's time", async () => {
    const { senderId, otherUserId, matchId } = await createMatchedMembers();
    const windows = buildWindows(START_TIME_MS + 5 * HOUR_MS);

    const result = sendRequest(server, senderId, { otherUserId, matchId, windows });

    await expect(result).rejects.toMatchObject({ reason: "windowTooSoon" });
  });

  it("rejects a member with whom the caller has no match", async () => {
    const result = sendRequest(server, await createMember(server), { otherUserId: await createMember(server) });

    await expect(result).rejects.toMatchObject({ reason: "requestNotAllowed" });
  });

  it("rejects a request to the caller", async () => {
    const userId = await createMember(server);

    await expect(sendRequest(server, userId, { otherUserId: userId })).rejects.toMatchObject({
      reason: "requestNotAllowed",
    });
  });

  it("rejects a match that was delivered to the other member", async () => {
    const { senderId, otherUserId, matchId } = await createMatchedMembers();

    const result = sendRequest(server, otherUserId, { otherUserId: senderId, matchId });

    await expect(result).rejects.toMatchObject({ reason: "notFound" });
  });

  it("rejects a match whose candidate is a third member", async () => {
    const { senderId, matchId } = await createMatchedMembers();

    const result = sendRequest(server, senderId, { otherUserId: await createMember(server), matchId });

    await expect(result).rejects.toMatchObject({ reason: "notFound" });
  });

  it("rejects a match that the caller passed on", async () => {
    const { senderId, otherUserId, matchId } = await createMatchedMembers();
    await runAction(server, senderId, "passMatch", { matchId });

    const result = sendRequest(server, senderId, { otherUserId, matchId });

    await expect(result).rejects.toMatchObject({ reason: "requestNotAllowed" });
  });

  it("accepts a match 1 ms before it is 7 days old", async () => {
    const { senderId, otherUserId, matchId } = await createMatchedMembers();
    server.clock.advanceTime({ days: 7, milliseconds: -1 });

    await expect(sendRequest(server, senderId, { otherUserId, matchId })).resolves.toHaveProperty("requestId");
  });

  it("rejects a match that is 7 days old", async () => {
    const { senderId, otherUserId, matchId } = await createMatchedMembers();
    server.clock.advanceTime({ days: 7 });

    const result = sendRequest(server, senderId, { otherUserId, matchId });

    await expect(result).rejects.toMatchObject({ reason: "requestNotAllowed" });
  });

  it("accepts a recipient who has paused matching", async () => {
    const { senderId, otherUserId, matchId } = await createMatchedMembers();
    await runAction(server, otherUserId, "setMatchingPaused", { paused: true });

    await expect(sendRequest(server, senderId, { otherUserId, matchId })).resolves.toHaveProperty("requestId");
  });

  it.each(["suspended", "deleting"] as const)("rejects a %s recipient with recipientUnavailable", async (status) => {
    const { senderId, otherUserId, matchId } = await createMatchedMembers();
    await server.getCollection("users").doc(otherUserId).update({ status });

    const result = sendRequest(server, senderId, { otherUserId, matchId });

    await expect(result).rejects.toMatchObject({ reason: "recipientUnavailable" });
  });

  it("rejects a recipient who has blocked the caller with recipientUnavailable", async () => {
    const { senderId, otherUserId, matchId } = await createMatchedMembers();
    await runAction(server, otherUserId, "blockUser", { userId: senderId });

    const result = sendRequest(server, senderId, { otherUserId, matchId });

    await expect(result).rejects.toMatchObject({ reason: "recipientUnavailable" });
  });
});
