import { type ReactElement, useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { Button } from "@/components/Button";
import { CameraRationale } from "@/components/CameraRationale";
import { EmptyTableIllustration } from "@/components/illustrations/EmptyTableIllustration";
import { ViewfinderFrame } from "@/components/ViewfinderFrame";
import { colors } from "@/constants/colors";
import { sizes } from "@/constants/layout";
import { typography } from "@/constants/typography";
import type { CodeScannerProps } from "@/services/adapters/CodeScannerProps";

const SCAN_EVENT_COUNT = 5;

/** Reports the submitted text several times, as a camera does while a code is in view. */
export function FakeCodeScanner({ onScan, onFailure }: CodeScannerProps): ReactElement {
  const [isGranted, setIsGranted] = useState(false);

  function emitScanEvents(text: string): void {
    for (let eventIndex = 0; eventIndex < SCAN_EVENT_COUNT; eventIndex++) {
      onScan(text);
    }
  }

  if (!isGranted) {
    return <CameraRationale onContinue={() => setIsGranted(true)} />;
  }
  return (
    <View style={styles.scene}>
      <Button label="Simulate a denial" variant="text" onPress={() => onFailure("permissionDenied")} />
      <EmptyTableIllustration size={170} />
      <ViewfinderFrame />
      <TextInput
        aria-label="Simulated QR code"
        placeholder="Enter text to simulate a scan"
        placeholderTextColor={colors.placeholder}
        onSubmitEditing={({ nativeEvent }) => emitScanEvents(nativeEvent.text)}
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1, alignItems: "center", justifyContent: "space-between" },
  input: {
    ...typography.caption,
    width: "100%",
    height: sizes.touchTarget,
    color: colors.text,
    textAlign: "center",
  },
});
