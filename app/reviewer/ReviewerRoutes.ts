export interface ReviewerRoutes {
  ReviewerTabs: undefined;
}
