import type { SlotCounts } from "../../../domain/actions/slotActions";
import type { SlotSchedule } from "../../../domain/slotSchedule";
import { assertCallerActive } from "../core/activeUsers";
import type { ActionContext } from "../core/context";
import { listData, requireData } from "../core/documents";
import {
  buildNewSlots,
  buildOverlapQuery,
  buildSlotCounts,
  requireTable,
  type SlotBatch,
  splitSchedule,
} from "./slotBatches";

/** Returns the number of slots created. Its reads serialize it with `removeTable` and with a parallel call. */
async function publishBatch(context: ActionContext, batch: SlotBatch): Promise<number> {
  return context.firestore.runTransaction(async (transaction) => {
    await assertCallerActive(context, transaction);
    const venue = requireData(await transaction.get(context.getCollection("venues").doc(batch.venueId)));
    requireTable(venue, batch.table.id);
    const newSlots = buildNewSlots(batch, listData(await transaction.get(buildOverlapQuery(context, batch))));

    for (const slot of newSlots) {
      transaction.create(context.getCollection("slots").doc(slot.id), slot);
    }
    return newSlots.length;
  });
}

/** Creates the slots of `schedule` that overlap no other. It changes no existing slot, so a call can be repeated. */
export async function publishSlots(context: ActionContext, schedule: SlotSchedule): Promise<SlotCounts> {
  let newSlotCount = 0;
  for (const batch of await splitSchedule(context, schedule)) {
    newSlotCount += await publishBatch(context, batch);
  }
  return buildSlotCounts(schedule, newSlotCount);
}
