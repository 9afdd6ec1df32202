import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";

export function DeletionPendingScreen(): ReactElement {
  return <Screen title="DeletionPending" />;
}
