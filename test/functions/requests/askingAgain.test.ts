import { MINUTE_MS } from "@/domain/time";
import { createMember } from "@/test/factories/accounts";
import {
  createAcceptedRequest,
  createCompletedDate,
  createConfirmedDate,
  createPendingRequest,
  type RequestFixture,
} from "@/test/factories/dates";
import { runAction } from "@/test/support/runAction";
import { setUpTestServer } from "@/test/support/setUpTestServer";

import { sendRequest } from "./sendRequest";

const server = setUpTestServer();

async function getEligibilityByMember({ senderId, recipientId }: RequestFixture) {
  const sender = await runAction(server, senderId, "getRequestEligibility", { otherUserId: recipientId });
  const recipient = await runAction(server, recipientId, "getRequestEligibility", { otherUserId: senderId });
  return { sender: sender.canAskAgain, recipient: recipient.canAskAgain };
}

async function createWithdrawnRequest(): Promise<RequestFixture> {
  const request = await createPendingRequest(server);
  await runAction(server, request.senderId, "cancelDateRequest", { requestId: request.requestId });
  return request;
}

describe("getRequestEligibility", () => {
  it("returns the live request", async () => {
    const { senderId, recipientId, requestId } = await createPendingRequest(server);

    const eligibility = await runAction(server, senderId, "getRequestEligibility", { otherUserId: recipientId });

    expect(eligibility).toEqual({ canAskAgain: false, liveRequestId: requestId });
  });

  it("allows nothing without a history", async () => {
    const userId = await createMember(server);

    const eligibility = await runAction(server, userId, "getRequestEligibility", { otherUserId: "unknown" });

    expect(eligibility).toEqual({ canAskAgain: false, liveRequestId: null });
  });

  it("allows only the sender after a withdrawal", async () => {
    const request = await createWithdrawnRequest();

    expect(await getEligibilityByMember(request)).toEqual({ sender: true, recipient: false });
  });

  it("allows only the sender after an expiry that has not been processed", async () => {
    const request = await createPendingRequest(server);
    server.clock.advanceTime({ hours: 48 });

    expect(await getEligibilityByMember(request)).toEqual({ sender: true, recipient: false });
  });

  it("allows neither member after a decline", async () => {
    const request = await createPendingRequest(server);
    await runAction(server, request.recipientId, "declineDateRequest", { requestId: request.requestId });

    expect(await getEligibilityByMember(request)).toEqual({ sender: false, recipient: false });
  });

  it("allows both members after an acceptance that got no table", async () => {
    const request = await createAcceptedRequest(server);
    server.clock.setTime(request.startAt);

    expect(await getEligibilityByMember(request)).toEqual({ sender: true, recipient: true });
  });

  it("allows both members after a no-show that has not been processed", async () => {
    const date = await createConfirmedDate(server);
    server.clock.setTime(date.startAt + 45 * MINUTE_MS);

    expect(await getEligibilityByMember(date)).toEqual({ sender: true, recipient: true });
  });

  it("allows both members after a cancelled date", async () => {
    const date = await createConfirmedDate(server);
    await runAction(server, date.recipientId, "cancelDate", { dateId: date.dateId });

    expect(await getEligibilityByMember(date)).toEqual({ sender: true, recipient: true });
  });

  it("answers a blocked sender as after a cancellation", async () => {
    const date = await createConfirmedDate(server);
    await runAction(server, date.recipientId, "blockUser", { userId: date.senderId });

    expect(await getEligibilityByMember(date)).toEqual({ sender: true, recipient: false });
  });
});

describe("sendDateRequest with no matchId", () => {
  it("replaces an expired request that has not been processed", async () => {
    const { senderId, recipientId, requestId } = await createPendingRequest(server);
    server.clock.advanceTime({ hours: 48 });

    const result = await sendRequest(server, senderId, { otherUserId: recipientId });

    expect(result.requestId).not.toBe(requestId);
  });

  it("rejects a third unanswered request", async () => {
    const { senderId, recipientId } = await createWithdrawnRequest();
    const { requestId } = await sendRequest(server, senderId, { otherUserId: recipientId });
    await runAction(server, senderId, "cancelDateRequest", { requestId });

    const result = sendRequest(server, senderId, { otherUserId: recipientId });

    await expect(result).rejects.toMatchObject({ reason: "requestNotAllowed" });
  });

  it("accepts a third request once the second was accepted", async () => {
    const { senderId, recipientId } = await createWithdrawnRequest();
    const { requestId } = await sendRequest(server, senderId, { otherUserId: recipientId });
    await runAction(server, recipientId, "acceptDateRequest", { requestId, windowIndex: 0 });
    await runAction(server, recipientId, "cancelDateRequest", { requestId });

    await expect(sendRequest(server, senderId, { otherUserId: recipientId })).resolves.toHaveProperty("requestId");
  });

  it("accepts the former recipient after a completed date", async () => {
    const { senderId, recipientId } = await createCompletedDate(server);

    await expect(sendRequest(server, recipientId, { otherUserId: senderId })).resolves.toHaveProperty("requestId");
  });

  it("rejects after a decline, even if the pair has met", async () => {
    const { senderId, recipientId } = await createCompletedDate(server);
    const { requestId } = await sendRequest(server, senderId, { otherUserId: recipientId });
    await runAction(server, recipientId, "declineDateRequest", { requestId });

    const result = sendRequest(server, senderId, { otherUserId: recipientId });

    await expect(result).rejects.toMatchObject({ reason: "requestNotAllowed" });
  });
});
