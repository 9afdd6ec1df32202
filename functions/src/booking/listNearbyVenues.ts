import { calculateDistanceKm, type Coordinates, SEARCH_RADIUS_KM } from "../../../domain/geo";
import { getCellIdsInRange } from "../../../domain/geoCells";
import type { VenueType } from "../../../domain/options";
import type { ServerContext } from "../core/context";

const DISTANCE_DIGIT_COUNT = String(SEARCH_RADIUS_KM * 1000).length;

export interface NearbyVenue {
  id: string;
  type: VenueType;
  /** The zero-padded distance in metres, then the id. As a cursor, it stays valid after its venue is unlisted. */
  sortKey: string;
}

export function isInSearchRadius(position: Coordinates, center: Coordinates): boolean {
  return calculateDistanceKm(center, position) <= SEARCH_RADIUS_KM;
}

/** Returns the listed venues within the search radius, nearest first. Costs one read for each cell in range. */
export async function listNearbyVenues(context: ServerContext, center: Coordinates): Promise<NearbyVenue[]> {
  const cellSnapshots = await Promise.all(
    getCellIdsInRange(center).map((cellId) => context.getCollection("venueCells").doc(cellId).get()),
  );

  return cellSnapshots
    .flatMap((snapshot) => Object.entries(snapshot.data()?.entries ?? {}))
    .filter(([, entry]) => isInSearchRadius(entry, center))
    .map(([id, entry]) => {
      const distanceMetres = Math.round(calculateDistanceKm(center, entry) * 1000);
      return { id, type: entry.type, sortKey: `${String(distanceMetres).padStart(DISTANCE_DIGIT_COUNT, "0")}_${id}` };
    })
    .sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1));
}
