import type { Transaction } from "firebase-admin/firestore";

import { isDateUpcoming } from "../../../domain/dateRules";
import type { DateRequest } from "../../../domain/models/dateRequest";
import type { Pair } from "../../../domain/models/pair";
import { writeDateCancellation } from "../booking/bookingTransitions";
import { type Booking, getDate, loadBooking } from "../booking/dateDocuments";
import type { ServerContext } from "../core/context";
import { getRequest } from "../requests/requestDocuments";
import { writeRequestCancellation } from "../requests/requestTransitions";
import { updateConversation } from "./conversations";

/** What a block, a suspension or a deletion cancels. At most one of the two fields is set. */
interface PairActivity {
  /** The live request, if it has no table. */
  request: DateRequest | null;
  /** The upcoming date. A checked-in date is left to complete, so that nothing alerts the other member at the table. */
  booking: Booking | null;
}

export async function loadPairActivity(
  context: ServerContext,
  transaction: Transaction,
  pair: Pair,
): Promise<PairActivity> {
  if (pair.liveRequestId === null) {
    return { request: null, booking: null };
  }
  const request = await getRequest(context, transaction, pair.liveRequestId);
  if (request.dateId === null) {
    return { request, booking: null };
  }

  const plannedDate = await getDate(context, transaction, request.dateId);
  const isUpcoming = isDateUpcoming(plannedDate, context.clock.getCurrentTimeMs());
  return { request: null, booking: isUpcoming ? await loadBooking(context, transaction, plannedDate) : null };
}

/** Writes an ordinary cancellation by `cancelledBy`, and closes the conversation. */
export function cancelPairActivity(
  context: ServerContext,
  transaction: Transaction,
  { pair, request, booking }: PairActivity & { pair: Pair },
  cancelledBy: string,
): void {
  if (request !== null) {
    writeRequestCancellation(context, transaction, { request, pair }, cancelledBy);
  }
  if (booking !== null) {
    writeDateCancellation(context, transaction, { ...booking, pair }, cancelledBy);
  }
  updateConversation(context, transaction, pair, { open: false });
}
