import { useSession } from "@/contexts/SessionContext";
import type { PlannedDate } from "@/domain/models/plannedDate";
import { type PagedQueryState, usePagedQuery } from "@/hooks/usePagedQuery";
import { buildUpcomingDatesQuery } from "@/services/queries/dateQueries";

/** The member's held, confirmed and checked-in dates, soonest first. */
export function useUpcomingDates(): PagedQueryState<PlannedDate> {
  return usePagedQuery(buildUpcomingDatesQuery(useSession().userId));
}
