export interface DateRoutes {
  DateRequest: { otherUserId: string; firstName: string; matchId: string | null };
  RequestDetail: { requestId: string };
  VenuePicker: { requestId: string };
  DateDetail: { dateId: string };
}
