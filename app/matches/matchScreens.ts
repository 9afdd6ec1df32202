import type { ScreenTable } from "../navigation/routes";
import { VisualPreferencesScreen } from "./VisualPreferencesScreen";

export const matchScreens: ScreenTable = {
  VisualPreferences: VisualPreferencesScreen,
};
