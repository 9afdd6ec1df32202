import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";

export function ConsentScreen(): ReactElement {
  return <Screen title="Consent" />;
}
