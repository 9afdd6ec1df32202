export interface MatchRoutes {
  VisualPreferences: undefined;
}
