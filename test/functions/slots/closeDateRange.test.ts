import type { Venue } from "@/domain/models/venue";
import { MINUTE_MS } from "@/domain/time";
import { buildSlotSchedule } from "@/test/builders/slots";
import { createVenue } from "@/test/factories/accounts";
import { checkInMember, createAcceptedRequest, createConfirmedDate, createHeldDate } from "@/test/factories/dates";
import { createSlot } from "@/test/factories/slots";
import { getDocument, listDocuments, listNotificationTypes } from "@/test/support/documents";
import { runAction } from "@/test/support/runAction";
import { setUpTestServer } from "@/test/support/setUpTestServer";

const server = setUpTestServer();

// The date factories book 16 January.
const WEEKEND = { fromDate: "2027-01-16", toDate: "2027-01-17" };

function closeWeekend(venue: Venue, dateIds: string[] = []) {
  return runAction(server, venue.ownerId, "closeDateRange", { ...WEEKEND, dateIds });
}

describe("previewClosure", () => {
  it("returns the open slot count and the bookings of the range", async () => {
    const { venue, dateId } = await createConfirmedDate(server);
    await createSlot(server, venue, Date.parse("2027-01-17T19:00Z"));

    const preview = await runAction(server, venue.ownerId, "previewClosure", WEEKEND);

    expect(preview).toMatchObject({ openSlotCount: 1, bookings: [{ id: dateId, status: "confirmed" }] });
  });
});

describe("closeDateRange", () => {
  it("deletes the slots from local midnight to local midnight", async () => {
    const venue = await createVenue(server, { timeZone: "America/New_York" });
    const slotIdBefore = await createSlot(server, venue, Date.parse("2027-01-15T23:59-05:00"));
    await createSlot(server, venue, Date.parse("2027-01-16T00:00-05:00"), 1);
    await createSlot(server, venue, Date.parse("2027-01-17T23:59-05:00"), 1);
    const slotIdAfter = await createSlot(server, venue, Date.parse("2027-01-18T00:00-05:00"));

    await closeWeekend(venue);

    expect(await listDocuments(server, "slots")).toMatchObject([{ id: slotIdBefore }, { id: slotIdAfter }]);
  });

  it("deletes several pages of slots", async () => {
    const venue = await createVenue(server);
    const range = { fromDate: "2027-01-16", toDate: "2027-04-15" };
    const schedule = buildSlotSchedule({ ...range, times: ["16:00", "18:00", "20:00"] });
    await runAction(server, venue.ownerId, "publishSlots", schedule);

    await runAction(server, venue.ownerId, "closeDateRange", { ...range, dateIds: [] });

    expect(await listDocuments(server, "slots")).toEqual([]);
  });

  it("cancels an acknowledged booking and deletes its slot", async () => {
    const { venue, dateId } = await createConfirmedDate(server);

    await closeWeekend(venue, [dateId]);

    expect(await getDocument(server, "dates", dateId)).toMatchObject({ cancellation: { reason: "venueCancelled" } });
    expect(await listDocuments(server, "slots")).toEqual([]);
  });

  it("notifies a member once when the call is repeated", async () => {
    const { venue, dateId, senderId } = await createConfirmedDate(server);

    await closeWeekend(venue, [dateId]);
    await closeWeekend(venue, [dateId]);

    const notificationTypes = await listNotificationTypes(server, senderId);
    expect(notificationTypes.filter((type) => type === "venueCancelled")).toHaveLength(1);
  });

  it("keeps and reports a booking that the owner has not seen", async () => {
    const { venue, slotId } = await createHeldDate(server);

    const result = await closeWeekend(venue);

    expect(result).toEqual({ hasRemainingBookings: true });
    expect(await getDocument(server, "slots", slotId)).toMatchObject({ state: "held" });
  });

  it("keeps a booking at which a guest has checked in", async () => {
    const fixture = await createConfirmedDate(server);
    server.clock.setTime(fixture.startAt - 10 * MINUTE_MS);
    await checkInMember(server, fixture, fixture.senderId);

    await closeWeekend(fixture.venue, [fixture.dateId]);

    expect(await getDocument(server, "dates", fixture.dateId)).toMatchObject({ status: "confirmed" });
  });

  it("does not cancel another venue's booking", async () => {
    const { dateId } = await createConfirmedDate(server);

    await closeWeekend(await createVenue(server), [dateId]);

    expect(await getDocument(server, "dates", dateId)).toMatchObject({ status: "confirmed" });
  });

  it("leaves a slot only if a parallel hold has won it", async () => {
    const { venue, recipientId, requestId, slotId } = await createAcceptedRequest(server);

    await Promise.allSettled([closeWeekend(venue), runAction(server, recipientId, "holdSlot", { requestId, slotId })]);

    const slots = await listDocuments(server, "slots");
    const dates = await listDocuments(server, "dates");
    expect(slots.map(({ dateId }) => dateId)).toEqual(dates.map(({ id }) => id));
  });
});
