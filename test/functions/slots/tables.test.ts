import type { Venue } from "@/domain/models/venue";
import { HOUR_MS } from "@/domain/time";
import { buildSlotSchedule, buildTables } from "@/test/builders/slots";
import { createVenue } from "@/test/factories/accounts";
import { createCheckedInDate, createConfirmedDate, createHeldDate } from "@/test/factories/dates";
import { createSlot } from "@/test/factories/slots";
import { getDocument, listDocuments } from "@/test/support/documents";
import { runAction } from "@/test/support/runAction";
import { setUpTestServer } from "@/test/support/setUpTestServer";

const server = setUpTestServer();
const START_AT = Date.parse("2027-01-16T19:00Z");

function saveTable(venue: Venue, tableId: string, name: string) {
  return runAction(server, venue.ownerId, "saveTable", { tableId, name });
}

function removeWindowTable(venue: Venue) {
  return runAction(server, venue.ownerId, "removeTable", { tableId: "window" });
}

async function listTableNames(venue: Venue) {
  const { tables } = await getDocument(server, "venues", venue.id);
  return tables.map(({ name }) => name);
}

describe("saveTable", () => {
  it("adds a table with a trimmed name while the listing is pending", async () => {
    const venue = await createVenue(server, { reviewStatus: "pending", isListed: false });

    await saveTable(venue, "terrace", " Terrace ");

    expect(await listTableNames(venue)).toEqual(["Window", "Booth", "Terrace"]);
  });

  it("adds a table once when the call is repeated", async () => {
    const venue = await createVenue(server, { tables: [] });

    await saveTable(venue, "terrace", "Terrace");
    await saveTable(venue, "terrace", "Terrace");

    expect(await listTableNames(venue)).toEqual(["Terrace"]);
  });

  it("renames a table at its index", async () => {
    const venue = await createVenue(server);

    await saveTable(venue, "window", "Bay window");

    expect(await listTableNames(venue)).toEqual(["Bay window", "Booth"]);
  });

  it("renames the table on an upcoming date", async () => {
    const { venue, dateId } = await createConfirmedDate(server);

    await saveTable(venue, "window", "Bay window");

    expect(await getDocument(server, "dates", dateId)).toMatchObject({ tableName: "Bay window" });
  });

  it("rejects another table's name in any case", async () => {
    const result = saveTable(await createVenue(server), "terrace", "BOOTH");

    await expect(result).rejects.toMatchObject({ reason: "tableNameTaken" });
  });

  it.each(["  ", "x".repeat(25)])("rejects the name %j", async (name) => {
    const result = saveTable(await createVenue(server), "terrace", name);

    await expect(result).rejects.toMatchObject({ reason: "invalidInput" });
  });

  it("accepts the 30th table", async () => {
    const venue = await createVenue(server, { tables: buildTables(29) });

    await saveTable(venue, "terrace", "Terrace");

    expect(await listTableNames(venue)).toHaveLength(30);
  });

  it("rejects the 31st table", async () => {
    const result = saveTable(await createVenue(server, { tables: buildTables(30) }), "terrace", "Terrace");

    await expect(result).rejects.toMatchObject({ reason: "tooManyTables" });
  });
});

describe("removeTable", () => {
  it("removes the table", async () => {
    const venue = await createVenue(server);

    await removeWindowTable(venue);

    expect(await listTableNames(venue)).toEqual(["Booth"]);
  });

  it("deletes several pages of its open slots, and no other table's", async () => {
    const venue = await createVenue(server);
    const schedule = buildSlotSchedule({ toDate: "2027-04-15", times: ["16:00", "18:00", "20:00"] });
    await runAction(server, venue.ownerId, "publishSlots", schedule);
    await createSlot(server, venue, START_AT, 1);

    await removeWindowTable(venue);

    expect(await listDocuments(server, "slots")).toMatchObject([{ tableId: "booth" }]);
  });

  it("rejects while the table is held", async () => {
    const { venue } = await createHeldDate(server);

    await expect(removeWindowTable(venue)).rejects.toMatchObject({ reason: "tableHasBookings" });
  });

  it("rejects until the last millisecond of a date", async () => {
    const { venue, startAt } = await createCheckedInDate(server);
    server.clock.setTime(startAt + 2 * HOUR_MS - 1);

    await expect(removeWindowTable(venue)).rejects.toMatchObject({ reason: "tableHasBookings" });
  });

  it("removes the table once its last date has ended", async () => {
    const { venue, startAt } = await createCheckedInDate(server);
    server.clock.setTime(startAt + 2 * HOUR_MS);

    await removeWindowTable(venue);

    expect(await listTableNames(venue)).toEqual(["Booth"]);
  });

  it("leaves no slot behind when it races with publishSlots", async () => {
    const venue = await createVenue(server);

    await Promise.allSettled([
      runAction(server, venue.ownerId, "publishSlots", buildSlotSchedule()),
      removeWindowTable(venue),
    ]);

    expect(await listDocuments(server, "slots")).toEqual([]);
  });
});

describe("removeSlot", () => {
  it("deletes an open slot, and accepts a repeated call", async () => {
    const venue = await createVenue(server);
    const slotId = await createSlot(server, venue, START_AT);

    await runAction(server, venue.ownerId, "removeSlot", { slotId });
    await runAction(server, venue.ownerId, "removeSlot", { slotId });

    expect(await listDocuments(server, "slots")).toEqual([]);
  });

  it("rejects a held slot", async () => {
    const { venue, slotId } = await createHeldDate(server);

    const result = runAction(server, venue.ownerId, "removeSlot", { slotId });

    await expect(result).rejects.toMatchObject({ reason: "slotHasBooking" });
  });

  it("rejects another venue's slot", async () => {
    const slotId = await createSlot(server, await createVenue(server), START_AT);
    const otherVenue = await createVenue(server);

    const result = runAction(server, otherVenue.ownerId, "removeSlot", { slotId });

    await expect(result).rejects.toMatchObject({ reason: "permissionDenied" });
  });
});
