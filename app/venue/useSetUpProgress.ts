import type { Venue } from "@/domain/models/venue";
import { combineQueries } from "@/hooks/combineQueries";
import { getQueryData } from "@/hooks/getQueryData";
import { useNow } from "@/hooks/useNow";
import { useQuery } from "@/hooks/useQuery";
import { buildFirstMenuItemQuery, buildLastSlotQuery } from "@/services/queries/bookingQueries";

export interface SetUpProgress {
  hasTables: boolean;
  hasFutureSlots: boolean;
  hasMenu: boolean;
}

/** Returns null until the progress is known. */
export function useSetUpProgress(venue: Venue): SetUpProgress | null {
  const nowMs = useNow();
  const lastSlots = useQuery(buildLastSlotQuery(venue.id));
  const menuItems = useQuery(buildFirstMenuItemQuery(venue.id));
  const data = getQueryData(combineQueries({ lastSlots, menuItems }));

  if (data === null) {
    return null;
  }
  return {
    hasTables: venue.tables.length > 0,
    hasFutureSlots: data.lastSlots.some(({ startAt }) => startAt > nowMs),
    hasMenu: data.menuItems.length > 0,
  };
}
