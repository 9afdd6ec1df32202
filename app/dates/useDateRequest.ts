import { useIsOnline } from "@/contexts/ConnectivityContext";
import { useSession } from "@/contexts/SessionContext";
import type { DateRequest } from "@/domain/models/dateRequest";
import { fallBackToListedCopy } from "@/hooks/fallBackToListedCopy";
import { getQueryData } from "@/hooks/getQueryData";
import type { QueryState } from "@/hooks/useCachedSource";
import { useQuery } from "@/hooks/useQuery";
import { useRequiredDocument } from "@/hooks/useRequiredDocument";
import { buildEndedRequestsQuery } from "@/services/queries/dateQueries";

import { useLiveRequests } from "./useLiveRequests";

/** One of the member's requests. It opens offline if any list has shown it. */
export function useDateRequest(requestId: string): QueryState<DateRequest> {
  const { userId } = useSession();
  const isOnline = useIsOnline();
  const liveRequests = getQueryData(useLiveRequests()) ?? [];
  // Online, this listener would cost a page of reads.
  const endedRequests = getQueryData(useQuery(isOnline ? null : buildEndedRequestsQuery(userId))) ?? [];
  const listedCopy = [...liveRequests, ...endedRequests].find(({ id }) => id === requestId);

  return fallBackToListedCopy(useRequiredDocument("dateRequests", requestId), listedCopy);
}
