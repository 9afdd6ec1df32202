import type { ReactElement } from "react";

import { TableCodeScreen } from "../checkIn/TableCodeScreen";
import { MenuScreen } from "../orders/MenuScreen";
import { OrdersScreen } from "../orders/OrdersScreen";
import { useUnservedOrderCount } from "../orders/useUnservedOrderCount";
import { BookingsScreen } from "../venue/BookingsScreen";
import { SlotsScreen } from "../venue/SlotsScreen";
import { useWaitingBookingCount } from "../venue/useWaitingBookingCount";
import { TabNavigator } from "./TabNavigator";

export function VenueTabs(): ReactElement {
  const unservedOrderCount = useUnservedOrderCount();
  const waitingBookingCount = useWaitingBookingCount();

  return (
    <TabNavigator
      tabs={[
        {
          routeName: "Slots",
          component: SlotsScreen,
          label: "Slots",
          icon: "calendar-outline",
          selectedIcon: "calendar",
        },
        {
          routeName: "Orders",
          component: OrdersScreen,
          label: "Orders",
          icon: "receipt-outline",
          selectedIcon: "receipt",
          badgeCount: unservedOrderCount,
        },
        {
          routeName: "Bookings",
          component: BookingsScreen,
          label: "Bookings",
          icon: "book",
          selectedIcon: "book",
          isRaised: true,
          badgeCount: waitingBookingCount,
        },
        {
          routeName: "TableCode",
          component: TableCodeScreen,
          label: "Code",
          icon: "qr-code-outline",
          selectedIcon: "qr-code",
        },
        {
          routeName: "Menu",
          component: MenuScreen,
          label: "Menu",
          icon: "restaurant-outline",
          selectedIcon: "restaurant",
        },
      ]}
    />
  );
}
