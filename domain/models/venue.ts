import type { Coordinates } from "../geo";
import type { Cuisine, VenueType } from "../options";

export type ReviewStatus = "pending" | "approved" | "rejected";

/**
 * The review state of a venue, coach or article document. Until its first approval the document mirrors its
 * submission. From then on it stays `approved` and holds the last approved content.
 */
export interface ListingState {
  reviewStatus: ReviewStatus;
  rejectReason: string | null;
  /** True while the document is approved and its owner is active. */
  isListed: boolean;
}

export const PENDING_LISTING_STATE: ListingState = { reviewStatus: "pending", rejectReason: null, isListed: false };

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
export interface Venue extends VenueDetails, ListingState {
  id: string;
  ownerId: string;
  /** The geographic cell of the coordinates, from `getCellId`. */
  cellId: string;
  tables: VenueTable[];
}
