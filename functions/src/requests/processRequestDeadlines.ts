import type { MemberIds } from "../../../domain/models/pair";
import type { ServerContext } from "../core/context";
import { requireData } from "../core/documents";
import { processDateDeadline } from "../deadlines/processDateDeadline";
import { findPair } from "../pairs/pairs";
import { expireDateRequest } from "./expireDateRequest";

/** Applies the due deadlines of the pair's live request and of its date, without waiting for `processDeadlines`. */
export async function processRequestDeadlines(context: ServerContext, memberIds: MemberIds): Promise<void> {
  const requestId = (await findPair(context, memberIds))?.liveRequestId ?? null;
  if (requestId === null) {
    return;
  }
  const { dateId } = requireData(await context.getCollection("dateRequests").doc(requestId).get());
  if (dateId !== null) {
    await processDateDeadline(context, dateId);
  }
  await expireDateRequest(context, requestId);
}
