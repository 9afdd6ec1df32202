import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";

export function VisualPreferencesScreen(): ReactElement {
  return <Screen title="VisualPreferences" />;
}
