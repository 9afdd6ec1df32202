import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";

export function DatesScreen(): ReactElement {
  return <Screen title="Dates" />;
}
