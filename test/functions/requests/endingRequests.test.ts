import { HOUR_MS } from "@/domain/time";
import { expireDateRequest } from "@/functions/src/requests/expireDateRequest";
import { createAcceptedRequest, createHeldDate, createPendingRequest } from "@/test/factories/dates";
import { createMatch } from "@/test/factories/matches";
import {
  countPlannedDates,
  deleteNotifications,
  getPairDocument,
  listNotificationsByParty,
} from "@/test/support/bookingState";
import { getDocument, listNotificationTypes } from "@/test/support/documents";
import { runAction } from "@/test/support/runAction";
import { setUpTestServer } from "@/test/support/setUpTestServer";
import { START_TIME_MS } from "@/test/support/startTime";

const server = setUpTestServer();

/** 3 hours before the end of the window that `createAcceptedRequest` accepts. */
const BOOKING_DEADLINE_MS = Date.parse("2027-01-16T11:00:00Z");

describe("declineDateRequest", () => {
  it("ends the request", async () => {
    const { recipientId, requestId } = await createPendingRequest(server);

    await runAction(server, recipientId, "declineDateRequest", { requestId });

    expect(await getDocument(server, "dateRequests", requestId)).toMatchObject({
      status: "declined",
      isLive: false,
      deadlineAt: null,
    });
  });

  it("notifies the sender once when it is repeated", async () => {
    const { senderId, recipientId, requestId } = await createPendingRequest(server);

    await runAction(server, recipientId, "declineDateRequest", { requestId });
    await runAction(server, recipientId, "declineDateRequest", { requestId });

    expect(await listNotificationTypes(server, senderId)).toEqual(["requestDeclined"]);
  });

  it("ends the recipient's access to the sender's summary", async () => {
    const request = await createPendingRequest(server);

    await runAction(server, request.recipientId, "declineDateRequest", { requestId: request.requestId });

    expect((await getPairDocument(server, request)).summaryAccessExpiresAt).not.toHaveProperty(request.recipientId);
  });

  it("closes the recipient's own match with the sender", async () => {
    const { senderId, recipientId, requestId } = await createPendingRequest(server);
    const matchId = await createMatch(server, recipientId, senderId);

    await runAction(server, recipientId, "declineDateRequest", { requestId });

    expect(await getDocument(server, "matches", matchId)).toMatchObject({ status: "passed" });
  });

  it("rejects the sender", async () => {
    const { senderId, requestId } = await createPendingRequest(server);

    const result = runAction(server, senderId, "declineDateRequest", { requestId });

    await expect(result).rejects.toMatchObject({ reason: "permissionDenied" });
  });

  it("rejects an accepted request", async () => {
    const { recipientId, requestId } = await createAcceptedRequest(server);

    const result = runAction(server, recipientId, "declineDateRequest", { requestId });

    await expect(result).rejects.toMatchObject({ reason: "requestAlreadyAccepted" });
  });
});

describe("cancelDateRequest", () => {
  it("withdraws a pending request", async () => {
    const { senderId, requestId } = await createPendingRequest(server);

    await runAction(server, senderId, "cancelDateRequest", { requestId });

    expect(await getDocument(server, "dateRequests", requestId)).toMatchObject({ status: "cancelled", isLive: false });
  });

  it("does not refund the request", async () => {
    const { senderId, requestId } = await createPendingRequest(server);

    await runAction(server, senderId, "cancelDateRequest", { requestId });

    expect(await getDocument(server, "usage", senderId)).toMatchObject({ requestSentTimes: [START_TIME_MS] });
  });

  it("notifies the other member once when it is repeated", async () => {
    const request = await createPendingRequest(server);
    await deleteNotifications(server);

    await runAction(server, request.senderId, "cancelDateRequest", { requestId: request.requestId });
    await runAction(server, request.senderId, "cancelDateRequest", { requestId: request.requestId });

    expect(await listNotificationsByParty(server, request)).toEqual({
      sender: [],
      recipient: ["requestCancelled"],
      venue: [],
    });
  });

  it("refunds both planned dates when the recipient abandons an acceptance", async () => {
    const request = await createAcceptedRequest(server);

    await runAction(server, request.recipientId, "cancelDateRequest", { requestId: request.requestId });

    expect(await countPlannedDates(server, request)).toEqual({ sender: 0, recipient: 0 });
  });

  it("rejects the recipient of a pending request", async () => {
    const { recipientId, requestId } = await createPendingRequest(server);

    const result = runAction(server, recipientId, "cancelDateRequest", { requestId });

    await expect(result).rejects.toMatchObject({ reason: "permissionDenied" });
  });

  it("rejects while a table is held", async () => {
    const { senderId, requestId } = await createHeldDate(server);

    const result = runAction(server, senderId, "cancelDateRequest", { requestId });

    await expect(result).rejects.toMatchObject({ reason: "requestHasTable" });
  });

  it("abandons an acceptance whose expired hold has not been processed", async () => {
    const { senderId, requestId } = await createHeldDate(server);
    server.clock.advanceTime({ hours: 2 });

    await runAction(server, senderId, "cancelDateRequest", { requestId });

    expect(await getDocument(server, "dateRequests", requestId)).toMatchObject({ status: "cancelled" });
  });
});

describe("expireDateRequest", () => {
  it.each([
    [-1, "pending"],
    [0, "expired"],
  ])("leaves an unanswered request, %i ms from its 48 hours, %s", async (offsetMs, status) => {
    const { requestId } = await createPendingRequest(server);
    server.clock.setTime(START_TIME_MS + 48 * HOUR_MS + offsetMs);

    await expireDateRequest(server, requestId);

    expect(await getDocument(server, "dateRequests", requestId)).toMatchObject({ status });
  });

  it.each([
    [-1, "accepted"],
    [0, "expired"],
  ])("leaves an acceptance with no table, %i ms from its booking deadline, %s", async (offsetMs, status) => {
    const { requestId } = await createAcceptedRequest(server);
    server.clock.setTime(BOOKING_DEADLINE_MS + offsetMs);

    await expireDateRequest(server, requestId);

    expect(await getDocument(server, "dateRequests", requestId)).toMatchObject({ status });
  });

  it("keeps a request that has a table past its booking deadline", async () => {
    const { requestId } = await createHeldDate(server);
    server.clock.setTime(BOOKING_DEADLINE_MS);

    await expireDateRequest(server, requestId);

    expect(await getDocument(server, "dateRequests", requestId)).toMatchObject({ status: "accepted", isLive: true });
  });

  it("notifies only the sender of an unanswered request, once", async () => {
    const request = await createPendingRequest(server);
    await deleteNotifications(server);
    server.clock.advanceTime({ hours: 48 });

    await expireDateRequest(server, request.requestId);
    await expireDateRequest(server, request.requestId);

    expect(await listNotificationsByParty(server, request)).toEqual({
      sender: ["requestExpired"],
      recipient: [],
      venue: [],
    });
  });

  it("notifies both members of an acceptance with no table", async () => {
    const request = await createAcceptedRequest(server);
    await deleteNotifications(server);
    server.clock.setTime(BOOKING_DEADLINE_MS);

    await expireDateRequest(server, request.requestId);

    expect(await listNotificationsByParty(server, request)).toEqual({
      sender: ["requestExpired"],
      recipient: ["requestExpired"],
      venue: [],
    });
  });

  it("refunds both planned dates of an acceptance with no table", async () => {
    const request = await createAcceptedRequest(server);
    server.clock.setTime(BOOKING_DEADLINE_MS);

    await expireDateRequest(server, request.requestId);

    expect(await countPlannedDates(server, request)).toEqual({ sender: 0, recipient: 0 });
  });
});
