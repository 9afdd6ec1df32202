import type { ReactElement } from "react";
import { View } from "react-native";

import type { CodeScannerProps } from "@/services/adapters/CodeScannerProps";

export function FakeCodeScanner(_props: CodeScannerProps): ReactElement {
  return <View />;
}
