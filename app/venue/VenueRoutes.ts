export interface VenueRoutes {
  Tables: undefined;
}
