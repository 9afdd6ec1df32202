import type { ReactElement } from "react";
import { View } from "react-native";

import type { VenueMapProps } from "@/services/adapters/VenueMapProps";

export function FakeVenueMap(_props: VenueMapProps): ReactElement {
  return <View />;
}
