import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";

export function VenueDetailScreen(): ReactElement {
  return <Screen title="VenueDetail" />;
}
