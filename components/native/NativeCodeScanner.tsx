import type { ReactElement } from "react";
import { View } from "react-native";

import type { CodeScannerProps } from "@/services/adapters/CodeScannerProps";

export function NativeCodeScanner(_props: CodeScannerProps): ReactElement {
  return <View />;
}
