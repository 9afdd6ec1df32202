import { distanceBetween } from "geofire-common";

export interface Coordinates {
  lat: number;
  lng: number;
}

/** The radius around a member's city centre for both candidates and venues. */
export const SEARCH_RADIUS_KM = 40;

export function calculateDistanceKm(from: Coordinates, to: Coordinates): number {
  return distanceBetween([from.lat, from.lng], [to.lat, to.lng]);
}
