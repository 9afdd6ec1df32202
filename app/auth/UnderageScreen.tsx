import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";

export function UnderageScreen(): ReactElement {
  return <Screen title="Underage" />;
}
