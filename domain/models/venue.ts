import type { Coordinates } from "../geo";
import type { Cuisine, VenueType } from "../options";

export type ReviewStatus = "pending" | "approved" | "rejected";

/** The reviewed content of a venue's listing. */
export interface VenueDetails extends Coordinates {
  name: string;
  type: VenueType;
  cuisine: Cuisine;
  /** 1 (cheapest) to 4. */
  priceBand: number;
  description: string;
  address: string;
  cityId: number;
  city: string;
  countryCode: string;
  phone: string;
  timeZone: string;
  /** ISO 4217. */
  currency: string;
  /** The cover is stored at `venues/{venueId}/covers/{coverPhotoId}.jpg`. */
  coverPhotoId: string | null;
}

export interface VenueTable {
  id: string;
  name: string;
}

/** `venues/{venueId}` */
export interface Venue extends VenueDetails {
  id: string;
  ownerId: string;
  /** The geographic cell of the coordinates, from `getCellId`. */
  cellId: string;
  tables: VenueTable[];
  reviewStatus: ReviewStatus;
  rejectReason: string | null;
  /** True while the venue is approved and its owner is active. */
  isListed: boolean;
}
