import type { Venue } from "@/domain/models/venue";

/** The map fills its parent and frames all of `venues`, which is never empty. */
export interface VenueMapProps {
  venues: Pick<Venue, "id" | "name" | "lat" | "lng">[];
  selectedVenueId: string | null;
  onSelectVenue: (venueId: string) => void;
}
