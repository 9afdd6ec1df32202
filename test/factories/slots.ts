import { buildOpenSlot } from "@/domain/models/slot";
import type { Venue } from "@/domain/models/venue";
import type { EpochMs } from "@/domain/time";

import type { TestServer } from "../support/TestServer";

/** Creates an open slot and returns its id. */
export async function createSlot(server: TestServer, venue: Venue, startAt: EpochMs, tableIndex = 0): Promise<string> {
  const table = venue.tables[tableIndex];
  if (table === undefined) {
    throw new Error(`venueId=${venue.id} has no table at tableIndex=${tableIndex}`);
  }
  const slot = buildOpenSlot(venue.id, table, startAt);
  await server.getCollection("slots").doc(slot.id).set(slot);
  return slot.id;
}
