export interface OrderRoutes {
  TableMenu: { dateId: string };
  OrderReceipt: { dateId: string; orderId: string };
  MenuItemEditor: { menuItemId: string | null };
}
