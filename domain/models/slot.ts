import { type EpochMs, HOUR_MS } from "../time";
import type { VenueTable } from "./venue";

export const SLOT_DURATION_MS = 2 * HOUR_MS;

/** `slots/{slotId}`: one table for two hours. */
export interface Slot {
  id: string;
  venueId: string;
  tableId: string;
  startAt: EpochMs;
  seats: 2;
  state: "open" | "held" | "booked";
  /** The date that holds or has booked the slot. */
  dateId: string | null;
}

/** The id is derived from the table and the start time, so publishing a slot twice addresses one document. */
export function buildOpenSlot(venueId: string, table: VenueTable, startAt: EpochMs): Slot {
  const id = `${venueId}_${table.id}_${startAt}`;
  return { id, venueId, tableId: table.id, startAt, seats: 2, state: "open", dateId: null };
}
