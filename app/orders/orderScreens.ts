import type { ScreenTable } from "../navigation/routes";
import { MenuItemEditorScreen } from "./MenuItemEditorScreen";
import { TableMenuScreen } from "./TableMenuScreen";

export const memberOrderScreens: ScreenTable = {
  TableMenu: TableMenuScreen,
};

export const venueOrderScreens: ScreenTable = {
  MenuItemEditor: MenuItemEditorScreen,
};
