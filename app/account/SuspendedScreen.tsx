import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";

export function SuspendedScreen(): ReactElement {
  return <Screen title="Suspended" />;
}
