export interface CommunityRoutes {
  VenueDetail: { venueId: string };
}
