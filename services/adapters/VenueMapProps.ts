export interface VenueMapProps {}
