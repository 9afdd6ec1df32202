import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";

export function DateRequestScreen(): ReactElement {
  return <Screen title="DateRequest" />;
}
