export interface CoachRoutes {
  CoachTabs: undefined;
  CoachApplication: undefined;
}
