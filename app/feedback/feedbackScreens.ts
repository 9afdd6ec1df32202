import type { ScreenTable } from "../navigation/routes";
import { FeedbackScreen } from "./FeedbackScreen";
import { PhotoRevealScreen } from "./PhotoRevealScreen";
import { PreferenceMemoryScreen } from "./PreferenceMemoryScreen";

export const feedbackScreens: ScreenTable = {
  Feedback: FeedbackScreen,
  PhotoReveal: PhotoRevealScreen,
  PreferenceMemory: PreferenceMemoryScreen,
};
