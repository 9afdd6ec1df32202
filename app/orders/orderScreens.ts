import type { ScreenTable } from "../navigation/routes";
import { MenuItemEditorScreen } from "./MenuItemEditorScreen";
import { OrderReceiptScreen } from "./OrderReceiptScreen";
import { TableMenuScreen } from "./TableMenuScreen";

export const memberOrderScreens: ScreenTable = {
  TableMenu: TableMenuScreen,
  OrderReceipt: OrderReceiptScreen,
};

export const venueOrderScreens: ScreenTable = {
  MenuItemEditor: MenuItemEditorScreen,
};
