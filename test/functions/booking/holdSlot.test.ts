import { type EpochMs, HOUR_MS } from "@/domain/time";
import { createMember, createVenue } from "@/test/factories/accounts";
import {
  createAcceptedRequest,
  createHeldDate,
  createPendingRequest,
  type RequestFixture,
} from "@/test/factories/dates";
import { createSlot } from "@/test/factories/slots";
import { countPlannedDates, deleteNotifications, listNotificationsByParty } from "@/test/support/bookingState";
import { getDocument } from "@/test/support/documents";
import { runAction } from "@/test/support/runAction";
import { setUpTestServer } from "@/test/support/setUpTestServer";

const server = setUpTestServer();

function holdSlot(request: RequestFixture, slotId = request.slotId): Promise<{ dateId: string }> {
  return runAction(server, request.senderId, "holdSlot", { requestId: request.requestId, slotId });
}

async function holdSlotAt(request: RequestFixture, startAt: EpochMs): Promise<{ dateId: string }> {
  return holdSlot(request, await createSlot(server, request.venue, startAt, 1));
}

describe("holdSlot", () => {
  it("creates a date that is held for 2 hours", async () => {
    const request = await createAcceptedRequest(server);

    const { dateId } = await holdSlot(request);

    expect(await getDocument(server, "dates", dateId)).toMatchObject({
      status: "held",
      venue: { name: "Marlowe’s" },
      tableName: "Window",
      startAt: Date.parse("2027-01-16T12:00:00Z"),
      holdExpiresAt: Date.parse("2027-01-14T14:00:00Z"),
      deadlineAt: Date.parse("2027-01-14T14:00:00Z"),
    });
  });

  it("links the slot and the request to the date", async () => {
    const { dateId, slotId, requestId } = await createHeldDate(server);

    expect(await getDocument(server, "slots", slotId)).toMatchObject({ state: "held", dateId });
    expect(await getDocument(server, "dateRequests", requestId)).toMatchObject({ dateId, deadlineAt: null });
  });

  it("notifies the other member and the venue", async () => {
    const request = await createAcceptedRequest(server);
    await deleteNotifications(server);

    await holdSlot(request);

    expect(await listNotificationsByParty(server, request)).toEqual({
      sender: [],
      recipient: ["tableHeld"],
      venue: ["bookingRequested"],
    });
  });

  it("inherits the planned date that the acceptance counted", async () => {
    const date = await createHeldDate(server);

    expect(await countPlannedDates(server, date)).toEqual({ sender: 1, recipient: 1 });
  });

  it("returns the same date when it is repeated", async () => {
    const date = await createHeldDate(server);

    expect(await holdSlot(date)).toEqual({ dateId: date.dateId });
  });

  it("creates a new date after a release", async () => {
    const date = await createHeldDate(server);
    await runAction(server, date.venue.ownerId, "declineBooking", { dateId: date.dateId });

    const { dateId } = await holdSlot(date);

    expect(dateId).not.toBe(date.dateId);
    expect(await getDocument(server, "dateRequests", date.requestId)).toMatchObject({ dateId, releaseReason: null });
  });

  it("replaces the request's own expired hold that has not been processed", async () => {
    const date = await createHeldDate(server);
    server.clock.advanceTime({ hours: 2 });

    await holdSlotAt(date, date.startAt);

    expect(await getDocument(server, "slots", date.slotId)).toMatchObject({ state: "open" });
  });

  it("rejects a second table for one request", async () => {
    const date = await createHeldDate(server);

    await expect(holdSlotAt(date, date.startAt)).rejects.toMatchObject({ reason: "requestHasTable" });
  });

  it("rejects a slot that another pair holds", async () => {
    const { slotId } = await createHeldDate(server);

    await expect(holdSlot(await createAcceptedRequest(server), slotId)).rejects.toMatchObject({ reason: "slotTaken" });
  });

  it("rejects a pending request", async () => {
    await expect(holdSlot(await createPendingRequest(server))).rejects.toMatchObject({ reason: "permissionDenied" });
  });

  it("rejects a slot that does not exist", async () => {
    await expect(holdSlot(await createAcceptedRequest(server), "missing")).rejects.toMatchObject({
      reason: "slotNotBookable",
    });
  });

  it.each([
    ["pending review", { reviewStatus: "pending", isListed: false }],
    ["rejected", { reviewStatus: "rejected", isListed: false }],
    ["approved but unlisted", { isListed: false }],
    ["41 km away", { lat: 51.825 }],
  ] as const)("rejects a venue that is %s", async (_description, overrides) => {
    const request = await createAcceptedRequest(server, { venue: await createVenue(server, overrides) });

    await expect(holdSlot(request)).rejects.toMatchObject({ reason: "slotNotBookable" });
  });

  it.each(["11:00", "13:59"])("holds a slot at %s for a window from 11:00 to 14:00", async (time) => {
    const result = holdSlotAt(await createAcceptedRequest(server), Date.parse(`2027-01-16T${time}Z`));

    await expect(result).resolves.toHaveProperty("dateId");
  });

  it.each(["10:59", "14:00"])("rejects a slot at %s for a window from 11:00 to 14:00", async (time) => {
    const result = holdSlotAt(await createAcceptedRequest(server), Date.parse(`2027-01-16T${time}Z`));

    await expect(result).rejects.toMatchObject({ reason: "slotNotBookable" });
  });

  it("holds a slot exactly 3 hours before its start", async () => {
    const request = await createAcceptedRequest(server);
    server.clock.setTime(request.startAt - 3 * HOUR_MS);

    await expect(holdSlot(request)).resolves.toHaveProperty("dateId");
  });

  it("rejects a slot under 3 hours before its start", async () => {
    const request = await createAcceptedRequest(server);
    server.clock.setTime(request.startAt - 3 * HOUR_MS + 1);

    await expect(holdSlot(request)).rejects.toMatchObject({ reason: "slotNotBookable" });
  });

  it("rejects a slot that has started", async () => {
    const request = await createAcceptedRequest(server);

    const result = holdSlotAt(request, server.clock.getCurrentTimeMs() - 1);

    await expect(result).rejects.toMatchObject({ reason: "slotNotBookable" });
  });

  it("rejects with requestExpired once the window cannot be booked", async () => {
    const request = await createAcceptedRequest(server);
    server.clock.setTime("2027-01-16T11:00:00Z");

    await expect(holdSlot(request)).rejects.toMatchObject({ reason: "requestExpired" });
  });
});

describe("holdSlot for a member who has another date", () => {
  async function createDateAndRequest(offsetMs: number) {
    const recipientId = await createMember(server, { tier: "plus" });
    const date = await createHeldDate(server, { recipientId });
    return { date, request: await createAcceptedRequest(server, { recipientId, startAt: date.startAt + offsetMs }) };
  }

  it.each([-2 * HOUR_MS + 1, 2 * HOUR_MS - 1])("rejects a slot %i ms from it", async (offsetMs) => {
    const { request } = await createDateAndRequest(offsetMs);

    await expect(holdSlot(request)).rejects.toMatchObject({ reason: "slotOverlapsDate" });
  });

  it.each([-2 * HOUR_MS, 2 * HOUR_MS])("holds a slot %i ms from it", async (offsetMs) => {
    const { request } = await createDateAndRequest(offsetMs);

    await expect(holdSlot(request)).resolves.toHaveProperty("dateId");
  });

  it("ignores it once it is cancelled", async () => {
    const { date, request } = await createDateAndRequest(0);
    await runAction(server, date.senderId, "cancelDate", { dateId: date.dateId });

    await expect(holdSlot(request)).resolves.toHaveProperty("dateId");
  });

  it("ignores it once its hold has expired", async () => {
    const { request } = await createDateAndRequest(0);
    server.clock.advanceTime({ hours: 2 });

    await expect(holdSlot(request)).resolves.toHaveProperty("dateId");
  });
});
