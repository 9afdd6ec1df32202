import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";

export function CompanionScreen(): ReactElement {
  return <Screen title="Companion" />;
}
