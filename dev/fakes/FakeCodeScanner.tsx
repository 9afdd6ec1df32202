import type { ReactElement } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { EmptyTableIllustration } from "@/components/illustrations/EmptyTableIllustration";
import { ViewfinderFrame } from "@/components/ViewfinderFrame";
import { colors } from "@/constants/colors";
import { sizes } from "@/constants/layout";
import { typography } from "@/constants/typography";
import type { CodeScannerProps } from "@/services/adapters/CodeScannerProps";

const SCAN_EVENT_COUNT = 5;

/** Reports the submitted text several times, as a camera does while a code is in view. */
export function FakeCodeScanner({ onScan }: CodeScannerProps): ReactElement {
  function emitScanEvents(text: string): void {
    for (let eventIndex = 0; eventIndex < SCAN_EVENT_COUNT; eventIndex++) {
      onScan(text);
    }
  }

  return (
    <View style={styles.scene}>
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
  scene: { flex: 1, alignItems: "center", justifyContent: "center" },
  input: {
    ...typography.caption,
    position: "absolute",
    bottom: 0,
    width: "100%",
    height: sizes.touchTarget,
    color: colors.text,
    textAlign: "center",
  },
});
