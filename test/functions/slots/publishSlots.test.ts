import type { Venue } from "@/domain/models/venue";
import type { SlotSchedule } from "@/domain/slotSchedule";
import { buildSlotSchedule, buildTables } from "@/test/builders/slots";
import { createVenue } from "@/test/factories/accounts";
import { createHeldDate } from "@/test/factories/dates";
import { getDocument, listDocuments } from "@/test/support/documents";
import { runAction } from "@/test/support/runAction";
import { setUpTestServer } from "@/test/support/setUpTestServer";

const server = setUpTestServer();

function publishSlots(venue: Venue, overrides: Partial<SlotSchedule> = {}) {
  return runAction(server, venue.ownerId, "publishSlots", buildSlotSchedule(overrides));
}

async function listStartInstants() {
  const slots = await listDocuments(server, "slots");
  return slots.map(({ startAt }) => new Date(startAt).toISOString()).sort();
}

describe("publishSlots", () => {
  it("creates an open slot for two", async () => {
    const venue = await createVenue(server);

    await publishSlots(venue);

    expect(await listDocuments(server, "slots")).toMatchObject([
      { venueId: venue.id, tableId: "window", startAt: Date.parse("2027-01-16T19:00Z"), seats: 2, state: "open" },
    ]);
  });

  it("publishes a month for 6 tables in one call", async () => {
    const venue = await createVenue(server, { tables: buildTables(6) });
    const tableIds = venue.tables.map(({ id }) => id);

    await publishSlots(venue, { fromDate: "2027-03-01", toDate: "2027-03-31", times: ["18:00", "20:00"], tableIds });

    expect(await listDocuments(server, "slots")).toHaveLength(372);
  });

  it("publishes more slots on one table than one transaction holds", async () => {
    const venue = await createVenue(server);

    await publishSlots(venue, { toDate: "2027-04-15", times: ["16:00", "18:00", "20:00"] });

    expect(await listDocuments(server, "slots")).toHaveLength(270);
  });

  it("uses the venue's time zone across a daylight saving change", async () => {
    const venue = await createVenue(server, { timeZone: "America/New_York" });

    await publishSlots(venue, { fromDate: "2027-11-06", toDate: "2027-11-07" });

    expect(await listStartInstants()).toEqual(["2027-11-06T23:00:00.000Z", "2027-11-08T00:00:00.000Z"]);
  });

  it("skips a slot that the start of daylight saving time moves into the previous one", async () => {
    const venue = await createVenue(server);

    await publishSlots(venue, { fromDate: "2027-03-28", toDate: "2027-03-28", times: ["00:30", "02:30"] });

    expect(await listStartInstants()).toEqual(["2027-03-28T00:30:00.000Z"]);
  });

  it("adds nothing when it is repeated", async () => {
    const venue = await createVenue(server);
    await publishSlots(venue);

    expect(await publishSlots(venue)).toEqual({ newSlotCount: 0, skippedSlotCount: 1 });
  });

  it("leaves a held slot held", async () => {
    const { venue, slotId, dateId } = await createHeldDate(server, { startAt: Date.parse("2027-01-16T19:00Z") });

    await publishSlots(venue);

    expect(await getDocument(server, "slots", slotId)).toMatchObject({ state: "held", dateId });
  });

  it.each([
    ["17:00", 1],
    ["17:01", 0],
    ["20:59", 0],
    ["21:00", 1],
  ])("beside a 19:00 slot, %s adds %i", async (time, newSlotCount) => {
    const venue = await createVenue(server);
    await publishSlots(venue);

    expect(await publishSlots(venue, { times: [time] })).toMatchObject({ newSlotCount });
  });

  it("skips a slot that overlaps one from before midnight", async () => {
    const venue = await createVenue(server);
    await publishSlots(venue, { fromDate: "2027-01-15", toDate: "2027-01-15", times: ["23:30"] });

    expect(await publishSlots(venue, { times: ["00:30"] })).toMatchObject({ newSlotCount: 0 });
  });

  it("allows an overlapping time on another table", async () => {
    const venue = await createVenue(server);
    await publishSlots(venue);

    expect(await publishSlots(venue, { times: ["19:30"], tableIds: ["booth"] })).toMatchObject({ newSlotCount: 1 });
  });

  it("keeps one of several overlapping slots that are published in parallel", async () => {
    const venue = await createVenue(server);

    await Promise.all(["19:00", "19:30", "20:00"].map((time) => publishSlots(venue, { times: [time] })));

    expect(await listDocuments(server, "slots")).toHaveLength(1);
  });

  it("skips a slot that starts now", async () => {
    const venue = await createVenue(server);
    server.clock.setTime("2027-01-16T19:00Z");

    expect(await publishSlots(venue)).toEqual({ newSlotCount: 0, skippedSlotCount: 1 });
  });

  it("works while the listing is pending", async () => {
    const venue = await createVenue(server, { reviewStatus: "pending", isListed: false });

    expect(await publishSlots(venue)).toMatchObject({ newSlotCount: 1 });
  });

  it("rejects a table that the venue does not have", async () => {
    const result = publishSlots(await createVenue(server), { tableIds: ["terrace"] });

    await expect(result).rejects.toMatchObject({ reason: "notFound" });
  });

  it.each<[string, Partial<SlotSchedule>]>([
    ["a range of 91 days", { toDate: "2027-04-16" }],
    ["a range that ends before it starts", { toDate: "2027-01-15" }],
    ["a date that does not exist", { toDate: "2027-02-31" }],
    ["a missing date", { toDate: undefined }],
    ["no weekday", { weekdays: [] }],
    ["a time that does not exist", { times: ["24:00"] }],
    ["missing times", { times: undefined }],
    ["times under 2 hours apart", { times: ["19:00", "20:30"] }],
    ["times that overlap across midnight", { times: ["23:30", "00:30"] }],
  ])("rejects %s", async (_description, overrides) => {
    const result = publishSlots(await createVenue(server), overrides);

    await expect(result).rejects.toMatchObject({ reason: "invalidInput" });
  });
});

describe("previewSlots", () => {
  it("counts new and skipped slots", async () => {
    const venue = await createVenue(server);
    await publishSlots(venue);

    const counts = await runAction(server, venue.ownerId, "previewSlots", buildSlotSchedule({ toDate: "2027-01-18" }));

    expect(counts).toEqual({ newSlotCount: 2, skippedSlotCount: 1 });
  });

  it("writes no slot", async () => {
    const venue = await createVenue(server);

    await runAction(server, venue.ownerId, "previewSlots", buildSlotSchedule());

    expect(await listDocuments(server, "slots")).toEqual([]);
  });
});

describe("the size limit of a schedule", () => {
  const tables = buildTables(25);
  const hundredSlotsADay = { times: ["14:00", "16:00", "18:00", "20:00"], tableIds: tables.map(({ id }) => id) };

  it("accepts 3,000 slots", async () => {
    const venue = await createVenue(server, { tables });
    const schedule = buildSlotSchedule({ ...hundredSlotsADay, toDate: "2027-02-14" });

    expect(await runAction(server, venue.ownerId, "previewSlots", schedule)).toMatchObject({ newSlotCount: 3000 });
  });

  it("rejects one more day", async () => {
    const result = publishSlots(await createVenue(server, { tables }), { ...hundredSlotsADay, toDate: "2027-02-15" });

    await expect(result).rejects.toMatchObject({ reason: "tooManySlots" });
  });
});
