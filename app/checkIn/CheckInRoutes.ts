export interface CheckInRoutes {
  CheckIn: { dateId: string };
}
