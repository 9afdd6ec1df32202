import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";

export function TableCodeScreen(): ReactElement {
  return <Screen title="TableCode" />;
}
