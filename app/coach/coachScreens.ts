import type { ScreenTable } from "../navigation/routes";
import { CoachTabsScreen } from "./CoachTabsScreen";

export const coachScreens: ScreenTable = {
  CoachTabs: CoachTabsScreen,
};
