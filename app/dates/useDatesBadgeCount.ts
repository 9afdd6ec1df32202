import { useSession } from "@/contexts/SessionContext";
import { getRequestPhase } from "@/domain/requestPhase";
import { MINUTE_MS } from "@/domain/time";
import { getQueryData } from "@/hooks/getQueryData";
import { useNow } from "@/hooks/useNow";

import { useLiveRequests } from "./useLiveRequests";

/** The number of requests that wait for the member's answer or for a table. */
export function useDatesBadgeCount(): number {
  const { userId } = useSession();
  const nowMs = useNow(MINUTE_MS);
  const requests = getQueryData(useLiveRequests()) ?? [];

  return requests
    .map((request) => getRequestPhase(request, userId, nowMs))
    .filter((phase) => phase === "received" || phase === "needsTable").length;
}
