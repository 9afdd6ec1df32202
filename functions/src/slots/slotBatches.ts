import type { Query } from "firebase-admin/firestore";

import { ActionError } from "../../../domain/ActionError";
import type { SlotCounts } from "../../../domain/actions/slotActions";
import { buildOpenSlot, type Slot, SLOT_DURATION_MS } from "../../../domain/models/slot";
import type { Venue, VenueTable } from "../../../domain/models/venue";
import {
  countScheduleSlots,
  listScheduleStartTimes,
  MAX_SLOT_COUNT_PER_SCHEDULE,
  selectFreeStartTimes,
  type SlotSchedule,
} from "../../../domain/slotSchedule";
import type { EpochMs } from "../../../domain/time";
import type { ActionContext } from "../core/context";
import { requireData } from "../core/documents";
import { getCallerVenueId } from "../core/getCallerVenueId";
import { buildTableSlotsQuery, SLOT_PAGE_SIZE } from "./slotQueries";

/** Up to `SLOT_PAGE_SIZE` future start times for one table, which do not overlap each other. */
export interface SlotBatch {
  venueId: string;
  table: VenueTable;
  startTimes: EpochMs[];
}

export function requireTable(venue: Venue, tableId: string): VenueTable {
  const table = venue.tables.find(({ id }) => id === tableId);
  if (table === undefined) {
    throw new ActionError("notFound", `venueId=${venue.id} has no tableId=${tableId}`);
  }
  return table;
}

export async function splitSchedule(context: ActionContext, schedule: SlotSchedule): Promise<SlotBatch[]> {
  const slotCount = countScheduleSlots(schedule);
  if (slotCount > MAX_SLOT_COUNT_PER_SCHEDULE) {
    throw new ActionError("tooManySlots", `slotCount=${slotCount} exceeds ${MAX_SLOT_COUNT_PER_SCHEDULE}`);
  }
  const venue = requireData(await context.getCollection("venues").doc(getCallerVenueId(context)).get());
  const nowMs = context.clock.getCurrentTimeMs();
  const futureStartTimes = listScheduleStartTimes(schedule, venue.timeZone).filter((startAt) => startAt > nowMs);
  const startTimes = selectFreeStartTimes(futureStartTimes, []);

  const batches: SlotBatch[] = [];
  for (const tableId of new Set(schedule.tableIds)) {
    const table = requireTable(venue, tableId);
    for (let index = 0; index < startTimes.length; index += SLOT_PAGE_SIZE) {
      batches.push({ venueId: venue.id, table, startTimes: startTimes.slice(index, index + SLOT_PAGE_SIZE) });
    }
  }
  return batches;
}

/** Selects every slot that can overlap a start time of `batch`. */
export function buildOverlapQuery(context: ActionContext, { table, startTimes }: SlotBatch): Query<Slot, Slot> {
  return buildTableSlotsQuery(context, table.id)
    .where("startAt", ">", Math.min(...startTimes) - SLOT_DURATION_MS)
    .where("startAt", "<", Math.max(...startTimes) + SLOT_DURATION_MS);
}

export function buildNewSlots({ venueId, table, startTimes }: SlotBatch, existingSlots: Slot[]): Slot[] {
  const existingStartTimes = existingSlots.map(({ startAt }) => startAt);
  return selectFreeStartTimes(startTimes, existingStartTimes).map((startAt) => buildOpenSlot(venueId, table, startAt));
}

export function buildSlotCounts(schedule: SlotSchedule, newSlotCount: number): SlotCounts {
  return { newSlotCount, skippedSlotCount: countScheduleSlots(schedule) - newSlotCount };
}
