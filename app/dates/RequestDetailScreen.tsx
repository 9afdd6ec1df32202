import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";

export function RequestDetailScreen(): ReactElement {
  return <Screen title="RequestDetail" />;
}
