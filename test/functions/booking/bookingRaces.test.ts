import { HOUR_MS } from "@/domain/time";
import { confirmBooking } from "@/functions/src/booking/confirmBooking";
import { expireHold } from "@/functions/src/booking/expireHold";
import { createMember, createVenue } from "@/test/factories/accounts";
import {
  createAcceptedRequest,
  createHeldDate,
  createPendingRequest,
  type RequestFixture,
} from "@/test/factories/dates";
import { createMatch } from "@/test/factories/matches";
import { createSlot } from "@/test/factories/slots";
import { createFakeClock } from "@/test/fakes/createFakeClock";
import { countPlannedDates } from "@/test/support/bookingState";
import { getDocument } from "@/test/support/documents";
import { listOutcomes } from "@/test/support/listOutcomes";
import { runAction } from "@/test/support/runAction";
import { setUpTestServer } from "@/test/support/setUpTestServer";
import { START_TIME_MS } from "@/test/support/startTime";

import { createMatchedCandidate, sendRequest } from "../requests/sendRequest";

const server = setUpTestServer();

function holdSlot({ senderId, requestId, slotId }: RequestFixture): Promise<unknown> {
  return runAction(server, senderId, "holdSlot", { requestId, slotId });
}

function acceptRequest({ recipientId, requestId }: RequestFixture): Promise<unknown> {
  return runAction(server, recipientId, "acceptDateRequest", { requestId, windowIndex: 0 });
}

describe("parallel calls", () => {
  it("give one slot to exactly one of 20 pairs", async () => {
    const venue = await createVenue(server);
    const requests: RequestFixture[] = [];
    while (requests.length < 20) {
      requests.push(await createAcceptedRequest(server, { venue }));
    }

    const outcomes = await listOutcomes(requests.map(holdSlot));

    expect(outcomes).toEqual(["fulfilled", ...Array<string>(19).fill("slotTaken")]);
  });

  it("give one table to two members who hold different venues", async () => {
    const request = await createAcceptedRequest(server);
    const slotId = await createSlot(server, await createVenue(server), request.startAt);

    const outcomes = await listOutcomes([
      holdSlot(request),
      runAction(server, request.recipientId, "holdSlot", { requestId: request.requestId, slotId }),
    ]);

    expect(outcomes).toEqual(["fulfilled", "requestHasTable"]);
  });

  it("give a member one of two overlapping tables", async () => {
    const recipientId = await createMember(server, { tier: "plus" });
    const requests = [
      await createAcceptedRequest(server, { recipientId }),
      await createAcceptedRequest(server, { recipientId }),
    ];

    expect(await listOutcomes(requests.map(holdSlot))).toEqual(["fulfilled", "slotOverlapsDate"]);
  });

  it("send one of two requests with one left in the quota", async () => {
    const senderId = await createMember(server);
    await server
      .getCollection("usage")
      .doc(senderId)
      .update({ requestSentTimes: [START_TIME_MS, START_TIME_MS] });
    const inputs = [await createMatchedCandidate(server, senderId), await createMatchedCandidate(server, senderId)];

    const outcomes = await listOutcomes(inputs.map((input) => sendRequest(server, senderId, input)));

    expect(outcomes).toEqual(["fulfilled", "quotaExceeded"]);
  });

  it("create one request when two members ask each other", async () => {
    const userId = await createMember(server);
    const { otherUserId, matchId } = await createMatchedCandidate(server, userId);
    const reverseMatchId = await createMatch(server, otherUserId, userId);

    const outcomes = await listOutcomes([
      sendRequest(server, userId, { otherUserId, matchId }),
      sendRequest(server, otherUserId, { otherUserId: userId, matchId: reverseMatchId }),
    ]);

    expect(outcomes).toEqual(["fulfilled", "requestAlreadyLive"]);
  });

  it("accept one of two requests with one left in the recipient's quota", async () => {
    const firstRequest = await createPendingRequest(server);
    const secondRequest = await createPendingRequest(server, { recipientId: firstRequest.recipientId });

    expect(await listOutcomes([firstRequest, secondRequest].map(acceptRequest))).toEqual([
      "fulfilled",
      "quotaExceeded",
    ]);
  });

  it("accept one of two requests with one left in the sender's quota", async () => {
    const firstRequest = await createPendingRequest(server);
    const secondRequest = await createPendingRequest(server, { senderId: firstRequest.senderId });

    expect(await listOutcomes([firstRequest, secondRequest].map(acceptRequest))).toEqual([
      "fulfilled",
      "requestNotAcceptable",
    ]);
  });

  it("either confirm or release a hold at its deadline", async () => {
    const { venue, dateId, slotId } = await createHeldDate(server);
    const schedulerContext = { ...server, clock: createFakeClock(START_TIME_MS + 2 * HOUR_MS) };
    // The handler is called directly, because the router's reads would always let the release start first.
    const venueContext = { ...server, userId: venue.ownerId, user: await getDocument(server, "users", venue.ownerId) };
    server.clock.advanceTime({ hours: 2, milliseconds: -1 });

    const [[outcome]] = await Promise.all([
      listOutcomes([confirmBooking(venueContext, { dateId })]),
      expireHold(schedulerContext, dateId),
    ]);

    const { status } = await getDocument(server, "dates", dateId);
    const { state } = await getDocument(server, "slots", slotId);
    expect([
      { outcome: "fulfilled", status: "confirmed", state: "booked" },
      { outcome: "holdExpired", status: "cancelled", state: "open" },
    ]).toContainEqual({ outcome, status, state });
  });

  it("leave nothing live or counted after a block and an acceptance", async () => {
    const request = await createPendingRequest(server);

    await listOutcomes([
      acceptRequest(request),
      runAction(server, request.senderId, "blockUser", { userId: request.recipientId }),
    ]);

    expect(await getDocument(server, "dateRequests", request.requestId)).toMatchObject({ status: "cancelled" });
    expect(await countPlannedDates(server, request)).toEqual({ sender: 0, recipient: 0 });
  });
});
