import { buildOpenSlot } from "@/domain/models/slot";
import type { VenueTable } from "@/domain/models/venue";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/domain/time";
import { updateVenueIndex } from "@/functions/src/booking/updateVenueIndex";
import { buildVenue } from "@/test/builders/accounts";
import { createMember } from "@/test/factories/accounts";
import { countReads } from "@/test/support/countReads";
import { runAction } from "@/test/support/runAction";
import { setUpTestServer } from "@/test/support/setUpTestServer";

import { createMatchedCandidate, sendRequest } from "../requests/sendRequest";

const server = setUpTestServer();

const WINDOW_START = Date.parse("2027-01-16T16:00:00Z");
const WINDOWS = [0, 1, 2].map((dayIndex) => {
  const start = WINDOW_START + dayIndex * DAY_MS;
  return { start, end: start + 6 * HOUR_MS };
});

/**
 * Each venue is farther from the centre than the previous one. Each table has one slot in the first window,
 * `startIntervalMs` after the slot of the previous table.
 */
async function createVenues({ venueCount = 1, tableCount = 1, startIntervalMs = 0 }): Promise<void> {
  const tables: VenueTable[] = Array.from({ length: tableCount }, (_, index) => ({ id: `t${index}`, name: "Table" }));
  await server.firestore.runTransaction(async (transaction) => {
    for (let venueIndex = 0; venueIndex < venueCount; venueIndex++) {
      const venue = buildVenue(`venue-${venueIndex}`, "owner", { tables, lat: server.city.lat + venueIndex / 2000 });
      transaction.set(server.getCollection("venues").doc(venue.id), venue);
      updateVenueIndex(server, transaction, venue);
      for (const [tableIndex, table] of tables.entries()) {
        const slot = buildOpenSlot(venue.id, table, WINDOW_START + tableIndex * startIntervalMs);
        transaction.set(server.getCollection("slots").doc(slot.id), slot);
      }
    }
  });
}

let userId: string;
let requestId: string;

beforeEach(async () => {
  userId = await createMember(server);
  const { otherUserId, matchId } = await createMatchedCandidate(server, userId);
  ({ requestId } = await sendRequest(server, userId, { otherUserId, matchId, windows: WINDOWS }));
  await runAction(server, otherUserId, "acceptDateRequest", { requestId, windowIndex: 0 });
});

describe("listAvailableSlots in a large city", () => {
  function listPage(cursor: string | null) {
    return runAction(server, userId, "listAvailableSlots", { requestId, venueType: null, cursor });
  }

  it.each([
    ["500 venues have no slot", { venueCount: 500, tableCount: 0 }],
    ["every venue has 30 tables at one time", { venueCount: 25, tableCount: 30 }],
    ["every venue has 24 start times", { venueCount: 15, tableCount: 24, startIntervalMs: 15 * MINUTE_MS }],
  ])("reads at most 300 documents when %s", async (_description, city) => {
    await createVenues(city);

    expect(await countReads(() => listPage(null))).toBeLessThanOrEqual(300);
  });

  it("returns every venue once across its pages, nearest first", async () => {
    await createVenues({ venueCount: 33 });

    const firstPage = await listPage(null);
    const secondPage = await listPage(firstPage.nextCursor);

    const venueIds = [...firstPage.venues, ...secondPage.venues].map(({ venue }) => venue.id);
    expect(venueIds).toEqual(Array.from({ length: 33 }, (_, index) => `venue-${index}`));
    expect(secondPage.nextCursor).toBeNull();
  });

  it("continues from a cursor whose venue has been unlisted", async () => {
    await createVenues({ venueCount: 22 });
    const { nextCursor } = await listPage(null);
    const unlistedVenue = buildVenue("venue-20", "owner", { isListed: false });
    await server.firestore.runTransaction(async (transaction) => updateVenueIndex(server, transaction, unlistedVenue));

    expect(await listPage(nextCursor)).toMatchObject({ venues: [{ venue: { id: "venue-21" } }] });
  });
});

describe("countAvailableSlots in a large city", () => {
  it.each([
    [60, false],
    [61, true],
  ])("counts 60 of %i venues, with isLowerBound=%s", async (venueCount, isLowerBound) => {
    await createVenues({ venueCount });

    const result = await runAction(server, userId, "countAvailableSlots", { requestId, windows: WINDOWS });

    expect(result).toEqual({ counts: [60, 0, 0], isLowerBound });
  });
});
