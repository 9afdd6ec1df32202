import type { Venue } from "./venue";

/** `venueCells/{cellId}`: the listed venues of one geographic cell, so that a search can sort them without reading each. */
export interface VenueCell {
  /** By venue id. */
  entries: Record<string, Pick<Venue, "lat" | "lng" | "type">>;
}
