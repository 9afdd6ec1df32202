export interface CompanionRoutes {
  DateCompanion: { dateId: string };
  Openers: { dateId: string };
}
