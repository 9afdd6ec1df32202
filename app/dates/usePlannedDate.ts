import { useIsOnline } from "@/contexts/ConnectivityContext";
import { useSession } from "@/contexts/SessionContext";
import type { PlannedDate } from "@/domain/models/plannedDate";
import { fallBackToListedCopy } from "@/hooks/fallBackToListedCopy";
import { getQueryData } from "@/hooks/getQueryData";
import type { QueryState } from "@/hooks/useCachedSource";
import { useQuery } from "@/hooks/useQuery";
import { useRequiredDocument } from "@/hooks/useRequiredDocument";
import { buildPastDatesQuery } from "@/services/queries/dateQueries";

import { useUpcomingDates } from "./useUpcomingDates";

/** One of the member's dates. It opens offline if any list has shown it. */
export function usePlannedDate(dateId: string): QueryState<PlannedDate> {
  const { userId } = useSession();
  const isOnline = useIsOnline();
  const upcomingDates = getQueryData(useUpcomingDates()) ?? [];
  // Online, this listener would cost a page of reads.
  const pastDates = getQueryData(useQuery(isOnline ? null : buildPastDatesQuery(userId))) ?? [];
  const listedCopy = [...upcomingDates, ...pastDates].find(({ id }) => id === dateId);

  return fallBackToListedCopy(useRequiredDocument("dates", dateId), listedCopy);
}
