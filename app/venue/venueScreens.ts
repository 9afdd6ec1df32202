import type { ScreenTable } from "../navigation/routes";
import { TablesScreen } from "./TablesScreen";

export const venueScreens: ScreenTable = {
  Tables: TablesScreen,
};
