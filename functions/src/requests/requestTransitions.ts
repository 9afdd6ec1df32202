import { FieldValue, type Transaction } from "firebase-admin/firestore";

import type { DateRequest } from "../../../domain/models/dateRequest";
import type { Pair } from "../../../domain/models/pair";
import { getOtherUserId } from "../../../domain/participants";
import type { ServerContext } from "../core/context";
import { createNotifications } from "../notifications/createNotifications";
import { savePair } from "../pairs/pairs";

export interface LiveRequest {
  request: DateRequest;
  pair: Pair;
}

interface RequestOutcome {
  /** A request whose date was completed or missed stays `accepted`. */
  status: Exclude<DateRequest["status"], "pending">;
  /** The members whose weekly count no longer includes the acceptance, if there was one. Defaults to both. */
  refundedUserIds?: string[];
}

/** The only way in which a request stops being live. It saves `pair` too, so pass any change to the pair in it. */
export function endRequest(
  context: ServerContext,
  transaction: Transaction,
  { request, pair }: LiveRequest,
  { status, refundedUserIds = request.memberIds }: RequestOutcome,
): void {
  const { id: requestId, acceptedAt } = request;
  transaction.update(context.getCollection("dateRequests").doc(requestId), { status, isLive: false, deadlineAt: null });

  // After a member's erasure the pair is empty, and saving it would recreate the document.
  if (pair.liveRequestId === requestId) {
    savePair(context, transaction, { ...pair, liveRequestId: null });
  }

  if (acceptedAt !== null) {
    const plannedDates = FieldValue.arrayRemove({ requestId, acceptedAt });
    for (const userId of refundedUserIds) {
      transaction.update(context.getCollection("usage").doc(userId), { plannedDates });
    }
  }
}

/** Ends a request that has no table, and tells the other member. */
export function writeRequestCancellation(
  context: ServerContext,
  transaction: Transaction,
  liveRequest: LiveRequest,
  cancelledBy: string,
): void {
  const { request } = liveRequest;
  const otherUserId = getOtherUserId(request, cancelledBy);

  endRequest(context, transaction, liveRequest, { status: "cancelled" });
  createNotifications(context, transaction, [otherUserId], { type: "requestCancelled", targetId: request.id });
}
