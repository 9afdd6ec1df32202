import type { SlotCounts } from "../../../domain/actions/slotActions";
import type { SlotSchedule } from "../../../domain/slotSchedule";
import type { ActionContext } from "../core/context";
import { listData } from "../core/documents";
import { buildNewSlots, buildOverlapQuery, buildSlotCounts, splitSchedule } from "./slotBatches";

/** Returns what `publishSlots` would, and writes nothing. */
export async function previewSlots(context: ActionContext, schedule: SlotSchedule): Promise<SlotCounts> {
  const batches = await splitSchedule(context, schedule);
  const newSlotsByBatch = await Promise.all(
    batches.map(async (batch) => buildNewSlots(batch, listData(await buildOverlapQuery(context, batch).get()))),
  );
  return buildSlotCounts(schedule, newSlotsByBatch.flat().length);
}
