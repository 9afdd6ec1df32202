import { useUser } from "@/contexts/UserContext";
import { isHoldActive } from "@/domain/dateRules";
import type { PlannedDate } from "@/domain/models/plannedDate";
import type { QueryState } from "@/hooks/useCachedSource";
import { useNow } from "@/hooks/useNow";
import { useQuery } from "@/hooks/useQuery";
import { buildHeldBookingsQuery } from "@/services/queries/bookingQueries";

/** The holds that the venue can still confirm, the most urgent first. */
export function useWaitingBookings(): QueryState<PlannedDate[]> {
  const { venueId } = useUser();
  const nowMs = useNow();
  const query = useQuery(venueId === null ? null : buildHeldBookingsQuery(venueId));

  return query.status === "ready" ? { ...query, data: query.data.filter((hold) => isHoldActive(hold, nowMs)) } : query;
}
