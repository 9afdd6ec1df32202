import type { ScreenTable } from "../navigation/routes";
import { FeedbackScreen } from "./FeedbackScreen";
import { PreferenceMemoryScreen } from "./PreferenceMemoryScreen";

export const feedbackScreens: ScreenTable = {
  Feedback: FeedbackScreen,
  PreferenceMemory: PreferenceMemoryScreen,
};
