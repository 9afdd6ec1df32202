export interface FeedbackRoutes {
  Feedback: { dateId: string };
  PhotoReveal: { dateId: string };
  PreferenceMemory: undefined;
}
