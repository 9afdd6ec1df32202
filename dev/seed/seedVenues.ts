import { randomUUID } from "node:crypto";

import type { Venue } from "@/domain/models/venue";
import { addDays, getLocalDate } from "@/domain/time";
import { createVenue } from "@/test/factories/accounts";
import { createMenuItem } from "@/test/factories/orders";
import { runAction } from "@/test/support/runAction";
import type { TestServer } from "@/test/support/TestServer";

import { SAMPLE_MENU, SAMPLE_TABLES, SAMPLE_VENUES, type SampleVenue } from "./sampleVenues";

const PUBLISHED_DAY_COUNT = 14;

async function seedVenue(server: TestServer, sample: SampleVenue, ownerId: string): Promise<Venue> {
  const { name, type, cuisine, priceBand, address, description, offset } = sample;
  const position = { lat: server.city.lat + offset[0], lng: server.city.lng + offset[1] };
  const details = { name, type, cuisine, priceBand, address, description };
  const venue = await createVenue(server, { ...details, ...position, ownerId, tables: SAMPLE_TABLES });

  for (const menuItem of SAMPLE_MENU) {
    await createMenuItem(server, venue, menuItem);
  }
  const fromDate = getLocalDate(server.clock.getCurrentTimeMs(), venue.timeZone);
  await runAction(server, ownerId, "publishSlots", {
    fromDate,
    toDate: addDays(fromDate, PUBLISHED_DAY_COUNT),
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    times: sample.slotTimes,
    // The first table stays free for the seeded dates, which can start at any time.
    tableIds: SAMPLE_TABLES.slice(1).map(({ id }) => id),
  });
  return venue;
}

/** Creates 8 venues with menus and two weeks of slots in `server.city`, and returns the first. */
export async function seedVenues(server: TestServer, firstOwnerId: string = randomUUID()): Promise<Venue> {
  const [firstSample, ...otherSamples] = SAMPLE_VENUES;
  for (const sample of otherSamples) {
    await seedVenue(server, sample, randomUUID());
  }
  return seedVenue(server, firstSample, firstOwnerId);
}
