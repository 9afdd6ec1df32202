import type { Transaction } from "firebase-admin/firestore";

import { ActionError } from "../../../domain/ActionError";
import type { ActionInput, ActionOutput } from "../../../domain/actions";
import { overlapsAnyDate } from "../../../domain/dateRules";
import type { DateRequest } from "../../../domain/models/dateRequest";
import { isStartTimeBookable } from "../../../domain/requestRules";
import type { ActionContext } from "../core/context";
import { listData } from "../core/documents";
import { readDocument } from "../core/readDocument";
import { getMemberRequest, readMemberRequest, requireAcceptedWindow } from "../requests/requestDocuments";
import { buildConcurrentDatesQuery } from "./availabilityQueries";
import { createHold, type OpenSlot } from "./createHold";
import { getDate } from "./dateDocuments";
import { expireHold } from "./expireHold";
import { isInSearchRadius } from "./listNearbyVenues";

type Input = ActionInput<"holdSlot">;

/** Frees the request and the slot of holds that have expired, without waiting for `processDeadlines`. */
async function releaseExpiredHolds(context: ActionContext, { requestId, slotId }: Input): Promise<void> {
  const [request, slotSnapshot] = await Promise.all([
    readMemberRequest(context, requestId),
    readDocument(context.firestore, context.getCollection("slots").doc(slotId)),
  ]);
  const slot = slotSnapshot.data();
  if (request.dateId !== null) {
    await expireHold(context, request.dateId);
  }
  if (slot !== undefined && slot.dateId !== null) {
    await expireHold(context, slot.dateId);
  }
}

/** Throws unless `slotId` is open, at a listed venue within the request's search radius. */
async function getOpenSlot(
  context: ActionContext,
  transaction: Transaction,
  request: DateRequest,
  slotId: string,
): Promise<OpenSlot> {
  const slot = (await transaction.get(context.getCollection("slots").doc(slotId))).data();
  if (slot === undefined) {
    throw new ActionError("slotNotBookable", `slotId=${slotId} does not exist`);
  }
  if (slot.state !== "open") {
    throw new ActionError("slotTaken", `slotId=${slotId} is not open: state=${slot.state}`);
  }

  const venue = (await transaction.get(context.getCollection("venues").doc(slot.venueId))).data();
  const table = venue?.tables.find(({ id }) => id === slot.tableId);
  if (!venue?.isListed || table === undefined || !isInSearchRadius(venue, request.searchCenter)) {
    throw new ActionError("slotNotBookable", `slotId=${slotId} is not a table of a listed venue in range`);
  }
  return { slot, venue, table };
}

/** Holds a table for an accepted request. Either member may call it, and the first hold wins. */
export async function holdSlot(context: ActionContext, input: Input): Promise<ActionOutput<"holdSlot">> {
  const { requestId, slotId } = input;
  const nowMs = context.clock.getCurrentTimeMs();
  await releaseExpiredHolds(context, input);

  return context.firestore.runTransaction(async (transaction) => {
    const request = await getMemberRequest(context, transaction, requestId);
    const window = requireAcceptedWindow(request, nowMs);
    if (request.dateId !== null) {
      const isRepeatedCall = (await getDate(context, transaction, request.dateId)).slotId === slotId;
      if (!isRepeatedCall) {
        throw new ActionError("requestHasTable", `requestId=${requestId} has a table: dateId=${request.dateId}`);
      }
      return { dateId: request.dateId };
    }

    const [openSlot, concurrentDates] = await Promise.all([
      getOpenSlot(context, transaction, request, slotId),
      transaction.get(buildConcurrentDatesQuery(context, request.memberIds, window)),
    ]);
    const { startAt } = openSlot.slot;
    if (!isStartTimeBookable(startAt, window, nowMs)) {
      throw new ActionError("slotNotBookable", `startAt=${startAt} is outside the bookable range at nowMs=${nowMs}`);
    }
    if (overlapsAnyDate(startAt, listData(concurrentDates), nowMs)) {
      throw new ActionError("slotOverlapsDate", `startAt=${startAt} is not free for both members`);
    }

    return { dateId: createHold(context, transaction, request, openSlot) };
  });
}
