import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";

export function VenueListingScreen(): ReactElement {
  return <Screen title="VenueListing" />;
}
