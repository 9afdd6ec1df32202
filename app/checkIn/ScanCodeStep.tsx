import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useRef, useState } from "react";
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Column } from "@/components/Column";
import { ErrorNotice } from "@/components/ErrorNotice";
import { Icon } from "@/components/Icon";
import { Notice } from "@/components/Notice";
import { colors } from "@/constants/colors";
import { radii, spacing } from "@/constants/layout";
import { useAdapters } from "@/contexts/AdaptersContext";
import { useIsOnline } from "@/contexts/ConnectivityContext";
import { tableCodeSchema } from "@/domain/actions/checkInActions";
import type { PlannedDate } from "@/domain/models/plannedDate";
import { useAction } from "@/hooks/useAction";
import type { CameraFailure } from "@/services/adapters/CodeScannerProps";
import { playSuccessHaptic } from "@/services/haptics";

import { CheckInFrame } from "./CheckInFrame";
import { CheckInPrompt } from "./CheckInPrompt";

const VIEWFINDER_MIN_HEIGHT = 260;
const OFFLINE_ICON_SIZE = 56;

interface ScanCodeStepProps {
  plannedDate: PlannedDate;
  /** `cameraFailure` is null if the member chose to type. */
  onSwitchToTyping: (cameraFailure: CameraFailure | null) => void;
}

export function ScanCodeStep({ plannedDate, onSwitchToTyping }: ScanCodeStepProps): ReactElement {
  const { CodeScanner } = useAdapters();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const { fontScale } = useWindowDimensions();
  const { runAction, isPending, error, clearError } = useAction("checkIn");
  const [hasScannedOtherCode, setHasScannedOtherCode] = useState(false);
  // The camera reports a code many times a second, and each attempt counts against the rate limit.
  const scannedTextsRef = useRef(new Set<string>());

  function handleScan(text: string): void {
    if (isPending || scannedTextsRef.current.has(text)) {
      return;
    }
    scannedTextsRef.current.add(text);
    const isTableCode = tableCodeSchema.isValidSync(text);
    clearError();
    setHasScannedOtherCode(!isTableCode);
    if (isTableCode) {
      runAction({ dateId: plannedDate.id, code: text }, { onSuccess: playSuccessHaptic });
    }
  }

  function restartScan(): void {
    scannedTextsRef.current.clear();
    clearError();
  }

  return (
    <CheckInFrame
      plannedDate={plannedDate}
      footer={
        <>
          {hasScannedOtherCode && <Notice tone="primary" message="That isn’t a Candlelit table code." />}
          <ErrorNotice error={error} />
          {error !== null && error.reason !== "wrongTableCode" && <Button label="Scan again" onPress={restartScan} />}
          <Button
            label="Type the code instead"
            variant="secondary"
            icon="keypad-outline"
            onPress={() => onSwitchToTyping(null)}
          />
        </>
      }
    >
      <CheckInPrompt title="Scan the table code" plannedDate={plannedDate} />
      <View style={[styles.viewfinder, { minHeight: VIEWFINDER_MIN_HEIGHT * fontScale }]}>
        {isOnline && isFocused && <CodeScanner onScan={handleScan} onFailure={onSwitchToTyping} />}
        {!isOnline && (
          <Column gap="lg" isFlexible style={styles.message}>
            <Icon name="cloud-offline-outline" color="primary" size={OFFLINE_ICON_SIZE} />
            <AppText align="center">You need a connection to check in. Ask the team for their Wi-Fi.</AppText>
          </Column>
        )}
        {isPending && (
          <Column gap="lg" aria-live="polite" style={[StyleSheet.absoluteFill, styles.message, styles.scrim]}>
            <ActivityIndicator color={colors.primary} size="large" aria-hidden />
            <AppText variant="bodyStrong">Checking you in…</AppText>
          </Column>
        )}
      </View>
    </CheckInFrame>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, overflow: "hidden", borderRadius: radii.sheet, backgroundColor: colors.surface },
  message: { alignItems: "center", justifyContent: "center", padding: spacing.xl },
  scrim: { backgroundColor: colors.scrim },
});
