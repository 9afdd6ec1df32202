import type { ScreenTable } from "../navigation/routes";
import { CloseDatesScreen } from "./CloseDatesScreen";
import { PublishSlotsScreen } from "./PublishSlotsScreen";
import { TableEditorScreen } from "./TableEditorScreen";
import { TablesScreen } from "./TablesScreen";

export const venueScreens: ScreenTable = {
  CloseDates: CloseDatesScreen,
  PublishSlots: PublishSlotsScreen,
  TableEditor: TableEditorScreen,
  Tables: TablesScreen,
};
