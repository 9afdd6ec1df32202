import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";

export function OpenersScreen(): ReactElement {
  return <Screen title="Openers" />;
}
