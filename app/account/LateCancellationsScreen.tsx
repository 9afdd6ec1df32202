import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";

export function LateCancellationsScreen(): ReactElement {
  return <Screen title="LateCancellations" />;
}
