import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";

export function MenuScreen(): ReactElement {
  return <Screen title="Menu" />;
}
