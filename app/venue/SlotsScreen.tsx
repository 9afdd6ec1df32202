import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";

export function SlotsScreen(): ReactElement {
  return <Screen title="Slots" />;
}
