import type { ReactElement } from "react";
import { View } from "react-native";

import type { PositionPickerMapProps } from "@/services/adapters/PositionPickerMapProps";

export function FakePositionPickerMap(_props: PositionPickerMapProps): ReactElement {
  return <View />;
}
