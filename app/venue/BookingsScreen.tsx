import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";

export function BookingsScreen(): ReactElement {
  return <Screen title="Bookings" />;
}
