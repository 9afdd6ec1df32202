import type { ActionInput } from "@/domain/actions";
import { HOUR_MS, MINUTE_MS } from "@/domain/time";
import { buildWindows } from "@/test/builders/dates";
import { createMember, createVenue } from "@/test/factories/accounts";
import {
  createAcceptedRequest,
  createHeldDate,
  createPendingRequest,
  type RequestFixture,
} from "@/test/factories/dates";
import { createSlot } from "@/test/factories/slots";
import { runAction } from "@/test/support/runAction";
import { setUpTestServer } from "@/test/support/setUpTestServer";

const server = setUpTestServer();

const HIDDEN_VENUES = [
  ["pending review", { reviewStatus: "pending", isListed: false }],
  ["rejected", { reviewStatus: "rejected", isListed: false }],
  ["41 km away", { lat: 51.825 }],
] as const;

describe("listAvailableSlots", () => {
  function listPage({ senderId, requestId }: RequestFixture, input: Partial<ActionInput<"listAvailableSlots">> = {}) {
    return runAction(server, senderId, "listAvailableSlots", { requestId, venueType: null, cursor: null, ...input });
  }

  async function listStartTimes(request: RequestFixture): Promise<string[]> {
    const { venues } = await listPage(request);
    return venues.flatMap(({ slots }) => slots.map(({ startAt }) => new Date(startAt).toISOString().slice(11, 16)));
  }

  it("returns each venue with its open slots", async () => {
    const request = await createAcceptedRequest(server);
    const { venue, slotId, startAt } = request;

    expect(await listPage(request)).toEqual({ venues: [{ venue, slots: [{ slotId, startAt }] }], nextCursor: null });
  });

  it("lists each start time inside the window once, earliest first", async () => {
    const request = await createAcceptedRequest(server);
    for (const time of ["14:00", "13:30", "12:00", "11:00", "10:30"]) {
      await createSlot(server, request.venue, Date.parse(`2027-01-16T${time}Z`), 1);
    }

    expect(await listStartTimes(request)).toEqual(["11:00", "12:00", "13:30"]);
  });

  it("offers a slot at 00:30 for a window from 22:00 to 01:00", async () => {
    const request = await createAcceptedRequest(server, { startAt: Date.parse("2027-01-16T23:00Z") });
    await createSlot(server, request.venue, Date.parse("2027-01-17T00:30Z"), 1);

    expect(await listStartTimes(request)).toEqual(["23:00", "00:30"]);
  });

  it("hides the slots that have started or start in under 3 hours", async () => {
    const request = await createAcceptedRequest(server);
    await createSlot(server, request.venue, Date.parse("2027-01-16T09:30Z"), 1);
    await createSlot(server, request.venue, Date.parse("2027-01-16T13:00Z"), 1);
    server.clock.setTime("2027-01-16T10:00Z");

    expect(await listStartTimes(request)).toEqual(["13:00"]);
  });

  it("offers another table when one is held", async () => {
    const { venue } = await createHeldDate(server);
    const request = await createAcceptedRequest(server, { venue });

    expect(await listPage(request)).toMatchObject({ venues: [{ slots: [{ slotId: request.slotId }] }] });
  });

  it("omits a venue with no open slot", async () => {
    await createHeldDate(server);
    const request = await createAcceptedRequest(server);

    expect(await listPage(request)).toMatchObject({ venues: [{ venue: request.venue }] });
  });

  it("hides a slot that overlaps another date of either member", async () => {
    const recipientId = await createMember(server, { tier: "plus" });
    const request = await createAcceptedRequest(server, { recipientId });
    await createHeldDate(server, { recipientId, startAt: request.startAt - HOUR_MS });
    await createSlot(server, request.venue, request.startAt + HOUR_MS, 1);

    expect(await listStartTimes(request)).toEqual(["13:00"]);
  });

  it("filters by venueType", async () => {
    const request = await createAcceptedRequest(server);
    const cafe = await createVenue(server, { type: "cafe" });
    await createSlot(server, cafe, request.startAt);

    expect(await listPage(request, { venueType: "cafe" })).toMatchObject({ venues: [{ venue: cafe }] });
  });

  it("lists a venue across a cell border", async () => {
    const senderId = await createMember(server, { lat: 51.99 });
    const request = await createAcceptedRequest(server, { senderId, venue: await createVenue(server, { lat: 52.01 }) });

    expect(await listStartTimes(request)).toEqual(["12:00"]);
  });

  it.each(HIDDEN_VENUES)("hides a venue that is %s", async (_description, overrides) => {
    const request = await createAcceptedRequest(server, { venue: await createVenue(server, overrides) });

    expect(await listPage(request)).toEqual({ venues: [], nextCursor: null });
  });

  it("rejects a pending request", async () => {
    await expect(listPage(await createPendingRequest(server))).rejects.toMatchObject({ reason: "permissionDenied" });
  });
});

describe("countAvailableSlots", () => {
  const windows = buildWindows();
  const [firstWindow] = windows;

  async function countAsNewMember() {
    return runAction(server, await createMember(server), "countAvailableSlots", { requestId: null, windows });
  }

  it("counts the open tables of each window around the caller's city", async () => {
    const venue = await createVenue(server);
    await createSlot(server, venue, firstWindow.start, 0);
    await createSlot(server, venue, firstWindow.start, 1);
    await createSlot(server, venue, firstWindow.end);

    expect(await countAsNewMember()).toEqual({ counts: [2, 0], isLowerBound: false });
  });

  it("counts around the sender's city for the recipient of a request", async () => {
    const recipientId = await createMember(server, { lat: 52.5 });
    const { requestId, startAt } = await createPendingRequest(server, { recipientId });

    const result = await runAction(server, recipientId, "countAvailableSlots", {
      requestId,
      windows: buildWindows(startAt),
    });

    expect(result.counts).toEqual([1, 0]);
  });

  it("does not count a held table", async () => {
    await createHeldDate(server, { startAt: firstWindow.start });

    expect(await countAsNewMember()).toMatchObject({ counts: [0, 0] });
  });

  it("does not count a window that can no longer be booked", async () => {
    await createSlot(server, await createVenue(server), firstWindow.end - MINUTE_MS);
    server.clock.setTime(firstWindow.end - 3 * HOUR_MS);

    expect(await countAsNewMember()).toMatchObject({ counts: [0, 0] });
  });

  it.each(HIDDEN_VENUES)("does not count a venue that is %s", async (_description, overrides) => {
    await createSlot(server, await createVenue(server, overrides), firstWindow.start);

    expect(await countAsNewMember()).toMatchObject({ counts: [0, 0] });
  });

  it("rejects a window longer than 6 hours", async () => {
    const input = { requestId: null, windows: [{ start: firstWindow.start, end: firstWindow.start + 7 * HOUR_MS }] };

    const result = runAction(server, await createMember(server), "countAvailableSlots", input);

    await expect(result).rejects.toMatchObject({ reason: "windowDurationInvalid" });
  });
});
