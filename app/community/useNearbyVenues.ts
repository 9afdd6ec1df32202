import { useEffect } from "react";

import { calculateDistanceKm, SEARCH_RADIUS_KM } from "@/domain/geo";
import type { Venue } from "@/domain/models/venue";
import { combineQueries } from "@/hooks/combineQueries";
import { getQueryData } from "@/hooks/getQueryData";
import { useOwnProfile } from "@/hooks/useOwnProfile";
import { type PagedQueryState, usePagedQuery } from "@/hooks/usePagedQuery";
import { buildListedVenuesQuery, VENUE_PAGE_SIZE, type VenueFilter } from "@/services/queries/venueDirectoryQueries";

// Enough to make the list scroll, after which reaching its end loads the next page.
const MIN_VENUE_COUNT = 6;

/** The listed venues within the search radius of the member's city, by name. */
export function useNearbyVenues(filter: VenueFilter): PagedQueryState<Venue> {
  const profileQuery = useOwnProfile();
  const center = getQueryData(profileQuery);
  const venuesQuery = usePagedQuery(center === null ? null : buildListedVenuesQuery(center, filter));
  const { hasNextPage, loadNextPage } = venuesQuery;

  const isNearby = (venue: Venue): boolean => center !== null && calculateDistanceKm(center, venue) <= SEARCH_RADIUS_KM;
  const loadedVenues = getQueryData(venuesQuery) ?? [];
  const nearbyVenues = loadedVenues.filter(isNearby);
  // A page of distant venues adds nothing to the list, which therefore would not ask for another.
  const isLastPageDistant = !loadedVenues.slice(-VENUE_PAGE_SIZE).some(isNearby);
  const needsNextPage = hasNextPage && (nearbyVenues.length < MIN_VENUE_COUNT || isLastPageDistant);

  useEffect(() => {
    if (needsNextPage) {
      loadNextPage();
    }
  }, [loadNextPage, needsNextPage]);

  const query = combineQueries({ profileQuery, venuesQuery });
  return { ...(query.status === "ready" ? { ...query, data: nearbyVenues } : query), hasNextPage, loadNextPage };
}
