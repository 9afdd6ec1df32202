export interface MatchRoutes {
  MatchDetail: { matchId: string };
  VisualPreferences: undefined;
}
