import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";

export function TablesScreen(): ReactElement {
  return <Screen title="Tables" />;
}
