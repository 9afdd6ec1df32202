import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";

export function VenuePickerScreen(): ReactElement {
  return <Screen title="VenuePicker" />;
}
