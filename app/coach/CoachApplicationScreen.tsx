import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";

export function CoachApplicationScreen(): ReactElement {
  return <Screen title="CoachApplication" />;
}
