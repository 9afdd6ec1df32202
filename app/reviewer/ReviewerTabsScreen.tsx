import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";

export function ReviewerTabsScreen(): ReactElement {
  return <Screen title="ReviewerTabs" />;
}
