import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";

export function DateCompanionScreen(): ReactElement {
  return <Screen title="DateCompanion" />;
}
