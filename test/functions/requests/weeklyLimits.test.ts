import { WEEKLY_LIMITS_DOCUMENT_ID, type WeeklyLimitsConfig } from "@/domain/limits";
import type { Tier } from "@/domain/models/plan";
import { createMember, setTier } from "@/test/factories/accounts";
import { createAcceptedRequest, createPendingRequest } from "@/test/factories/dates";
import { getDocument } from "@/test/support/documents";
import { runAction } from "@/test/support/runAction";
import { setUpTestServer } from "@/test/support/setUpTestServer";
import { START_TIME_MS } from "@/test/support/startTime";

import { createMatchedCandidate, sendRequest } from "./sendRequest";

const server = setUpTestServer();
const RESETS_AT = Date.parse("2027-01-21T12:00:00Z");

/** Creates a member who has just sent `requestCount` requests and accepted `plannedDateCount` dates. */
async function createMemberWithUsage(tier: Tier, { requestCount = 0, plannedDateCount = 0 }): Promise<string> {
  const userId = await createMember(server, { tier });
  const nowMs = server.clock.getCurrentTimeMs();
  const requestSentTimes = Array.from({ length: requestCount }, () => nowMs);
  const plannedDates = Array.from({ length: plannedDateCount }, (_, index) => ({
    requestId: `request-${index}`,
    acceptedAt: nowMs,
  }));
  await server.getCollection("usage").doc(userId).update({ requestSentTimes, plannedDates });
  return userId;
}

async function sendNewRequest(senderId: string): Promise<{ requestId: string }> {
  return sendRequest(server, senderId, await createMatchedCandidate(server, senderId));
}

async function setWeeklyLimits(config: WeeklyLimitsConfig): Promise<void> {
  await server.getCollection("config").doc(WEEKLY_LIMITS_DOCUMENT_ID).set(config);
}

describe.each([
  { tier: "free", requestLimit: 3, plannedDateLimit: 1 },
  { tier: "plus", requestLimit: 7, plannedDateLimit: 4 },
  { tier: "pro", requestLimit: 14, plannedDateLimit: 7 },
] as const)("weekly limits of the $tier tier", ({ tier, requestLimit, plannedDateLimit }) => {
  it(`allow request ${requestLimit} and reject the next`, async () => {
    const senderId = await createMemberWithUsage(tier, { requestCount: requestLimit - 1 });
    await sendNewRequest(senderId);

    await expect(sendNewRequest(senderId)).rejects.toMatchObject({
      reason: "quotaExceeded",
      details: { quota: { name: "requests", tier, limit: requestLimit, resetsAt: RESETS_AT } },
    });
  });

  it(`allow planned date ${plannedDateLimit} and reject the next`, async () => {
    const recipientId = await createMemberWithUsage(tier, { plannedDateCount: plannedDateLimit - 1 });
    await createAcceptedRequest(server, { recipientId });

    await expect(createAcceptedRequest(server, { recipientId })).rejects.toMatchObject({
      reason: "quotaExceeded",
      details: { quota: { name: "plannedDates", tier, limit: plannedDateLimit, resetsAt: RESETS_AT } },
    });
  });
});

describe.each([
  ["with no clock change", "2027-01-14T12:00:00Z"],
  ["in which daylight saving starts", "2027-03-25T12:00:00Z"],
  ["in which daylight saving ends", "2027-10-28T12:00:00Z"],
])("a rolling week %s", (_description, usedAt) => {
  beforeEach(() => server.clock.setTime(usedAt));

  it("counts a request until 1 ms before 168 hours", async () => {
    const senderId = await createMemberWithUsage("free", { requestCount: 3 });
    server.clock.advanceTime({ hours: 168, milliseconds: -1 });

    await expect(sendNewRequest(senderId)).rejects.toMatchObject({ reason: "quotaExceeded" });
  });

  it("drops a request after 168 hours", async () => {
    const senderId = await createMemberWithUsage("free", { requestCount: 3 });
    server.clock.advanceTime({ hours: 168 });

    await sendNewRequest(senderId);

    expect((await getDocument(server, "usage", senderId)).requestSentTimes).toHaveLength(1);
  });
});

describe("the planned-date limit", () => {
  it("counts an acceptance until 1 ms before 168 hours", async () => {
    const recipientId = await createMemberWithUsage("free", { plannedDateCount: 1 });
    server.clock.advanceTime({ hours: 168, milliseconds: -1 });

    await expect(createAcceptedRequest(server, { recipientId })).rejects.toMatchObject({ reason: "quotaExceeded" });
  });

  it("drops an acceptance after 168 hours", async () => {
    const recipientId = await createMemberWithUsage("free", { plannedDateCount: 1 });
    server.clock.advanceTime({ hours: 168 });

    const { requestId } = await createAcceptedRequest(server, { recipientId });

    expect(await getDocument(server, "usage", recipientId)).toMatchObject({ plannedDates: [{ requestId }] });
  });

  it("is not disclosed to the recipient when the sender has reached it", async () => {
    const senderId = await createMemberWithUsage("free", { plannedDateCount: 1 });

    const result = createAcceptedRequest(server, { senderId });

    await expect(result).rejects.toEqual(expect.objectContaining({ reason: "requestNotAcceptable", details: {} }));
  });

  it("leaves the request pending until the sender is below it", async () => {
    const senderId = await createMemberWithUsage("free", { plannedDateCount: 1 });
    const { recipientId, requestId } = await createPendingRequest(server, { senderId });
    const input = { requestId, windowIndex: 0 };
    await expect(runAction(server, recipientId, "acceptDateRequest", input)).rejects.toThrow();
    await setTier(server, senderId, "plus");

    await runAction(server, recipientId, "acceptDateRequest", input);

    expect(await getDocument(server, "dateRequests", requestId)).toMatchObject({ status: "accepted" });
  });

  it("keeps a member's other acceptances when one is refunded", async () => {
    const recipientId = await createMemberWithUsage("plus", { plannedDateCount: 1 });
    const { requestId } = await createAcceptedRequest(server, { recipientId });

    await runAction(server, recipientId, "cancelDateRequest", { requestId });

    expect(await getDocument(server, "usage", recipientId)).toMatchObject({
      plannedDates: [{ requestId: "request-0" }],
    });
  });
});

describe("the operator's config", () => {
  it("raises the free planned-date limit", async () => {
    await setWeeklyLimits({ free: { plannedDates: 2 } });
    const recipientId = await createMemberWithUsage("free", { plannedDateCount: 1 });

    await expect(createAcceptedRequest(server, { recipientId })).resolves.toHaveProperty("requestId");
  });

  it("lowers the pro request limit", async () => {
    await setWeeklyLimits({ pro: { requests: 10 } });
    const senderId = await createMemberWithUsage("pro", { requestCount: 10 });

    await expect(sendNewRequest(senderId)).rejects.toMatchObject({ details: { quota: { limit: 10 } } });
  });
});

describe("a paid plan", () => {
  it("applies until 1 ms before expiresAt", async () => {
    const senderId = await createMemberWithUsage("plus", { requestCount: 3 });
    await server
      .getCollection("plans")
      .doc(senderId)
      .update({ expiresAt: START_TIME_MS + 1 });

    await expect(sendNewRequest(senderId)).resolves.toHaveProperty("requestId");
  });

  it("has the free limits from expiresAt", async () => {
    const senderId = await createMemberWithUsage("plus", { requestCount: 3 });
    await server.getCollection("plans").doc(senderId).update({ expiresAt: START_TIME_MS });

    await expect(sendNewRequest(senderId)).rejects.toMatchObject({ details: { quota: { tier: "free", limit: 3 } } });
  });
});
