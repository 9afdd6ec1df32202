export interface VenueListingRoutes {
  VenueApplication: undefined;
  VenueListing: undefined;
  EditVenueListing: undefined;
}
