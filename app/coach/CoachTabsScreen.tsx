import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";

export function CoachTabsScreen(): ReactElement {
  return <Screen title="CoachTabs" />;
}
