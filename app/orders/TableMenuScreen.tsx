import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";

export function TableMenuScreen(): ReactElement {
  return <Screen title="TableMenu" />;
}
