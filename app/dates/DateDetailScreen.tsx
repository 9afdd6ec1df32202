import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";

export function DateDetailScreen(): ReactElement {
  return <Screen title="DateDetail" />;
}
