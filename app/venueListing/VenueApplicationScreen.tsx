import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";

export function VenueApplicationScreen(): ReactElement {
  return <Screen title="VenueApplication" />;
}
