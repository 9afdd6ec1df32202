import type { ScreenTable } from "../navigation/routes";
import { ReviewerTabsScreen } from "./ReviewerTabsScreen";

export const reviewerScreens: ScreenTable = {
  ReviewerTabs: ReviewerTabsScreen,
};
