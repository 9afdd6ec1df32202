import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";

export function PreferenceMemoryScreen(): ReactElement {
  return <Screen title="PreferenceMemory" />;
}
