export interface VenueListingRoutes {
  VenueListing: undefined;
  VenueApplication: undefined;
}
