import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";

export function BirthDateScreen(): ReactElement {
  return <Screen title="BirthDate" />;
}
