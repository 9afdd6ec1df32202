export interface FeedbackRoutes {
  Feedback: { dateId: string };
  PreferenceMemory: undefined;
}
