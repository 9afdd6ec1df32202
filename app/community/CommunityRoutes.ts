export interface CommunityRoutes {
  Article: { articleId: string };
  CoachDetail: { coachId: string };
  VenueDetail: { venueId: string };
}
