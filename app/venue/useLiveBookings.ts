import { useUser } from "@/contexts/UserContext";
import type { PlannedDate } from "@/domain/models/plannedDate";
import { type PagedQueryState, usePagedQuery } from "@/hooks/usePagedQuery";
import { buildBookingsQuery } from "@/services/queries/bookingQueries";

/** The venue's confirmed and checked-in dates, earliest first. */
export function useLiveBookings(): PagedQueryState<PlannedDate> {
  const { venueId } = useUser();
  return usePagedQuery(venueId === null ? null : buildBookingsQuery(venueId, ["confirmed", "checkedIn"]));
}
