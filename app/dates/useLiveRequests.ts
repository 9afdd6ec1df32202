import { useSession } from "@/contexts/SessionContext";
import type { DateRequest } from "@/domain/models/dateRequest";
import { type PagedQueryState, usePagedQuery } from "@/hooks/usePagedQuery";
import { buildLiveRequestsQuery } from "@/services/queries/dateQueries";

/** The member's requests, sent or received, that are pending or accepted with a date that has not ended. Newest first. */
export function useLiveRequests(): PagedQueryState<DateRequest> {
  return usePagedQuery(buildLiveRequestsQuery(useSession().userId));
}
