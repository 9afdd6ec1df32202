import type { ScreenTable } from "../navigation/routes";
import { DateCompanionScreen } from "./DateCompanionScreen";
import { OpenersScreen } from "./OpenersScreen";

export const companionScreens: ScreenTable = {
  DateCompanion: DateCompanionScreen,
  Openers: OpenersScreen,
};
