import type { ServerContext } from "../core/context";
import { listData } from "../core/documents";
import { processRequestDeadlines } from "./processRequestDeadlines";
import { buildLiveRequestsQuery } from "./requestDocuments";

/** Applies the due deadlines of a member's accepted requests and their dates, without waiting for `processDeadlines`. */
export async function processMemberDeadlines(context: ServerContext, userId: string): Promise<void> {
  const acceptedRequests = await buildLiveRequestsQuery(context, userId).where("status", "==", "accepted").get();

  for (const { memberIds } of listData(acceptedRequests)) {
    await processRequestDeadlines(context, memberIds);
  }
}
