export interface OrderRoutes {
  TableMenu: { dateId: string };
  MenuItemEditor: { menuItemId: string | null };
}
