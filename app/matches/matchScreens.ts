import type { ScreenTable } from "../navigation/routes";
import { MatchDetailScreen } from "./MatchDetailScreen";
import { VisualPreferencesScreen } from "./VisualPreferencesScreen";

export const matchScreens: ScreenTable = {
  MatchDetail: MatchDetailScreen,
  VisualPreferences: VisualPreferencesScreen,
};
