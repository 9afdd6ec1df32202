import { type BarcodeSettings, CameraView, useCameraPermissions } from "expo-camera";
import { type ReactElement, useEffect } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "@/constants/layout";
import type { CodeScannerProps } from "@/services/adapters/CodeScannerProps";

import { AppText } from "../AppText";
import { Button } from "../Button";
import { Column } from "../Column";
import { IconTile } from "../IconTile";
import { ViewfinderFrame } from "../ViewfinderFrame";

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ["qr"] };

export function NativeCodeScanner({ onScan, onFailure }: CodeScannerProps): ReactElement | null {
  const [permission, requestPermission] = useCameraPermissions();
  const isBlocked = permission !== null && !permission.granted && !permission.canAskAgain;

  useEffect(() => {
    if (isBlocked) {
      onFailure("permissionDenied");
    }
  }, [isBlocked, onFailure]);

  function handleRequestPress(): void {
    requestPermission().then(
      ({ granted }) => {
        if (!granted) {
          onFailure("permissionDenied");
        }
      },
      () => onFailure("unavailable"),
    );
  }

  if (permission === null || isBlocked) {
    return null;
  }
  if (!permission.granted) {
    return (
      <Column gap="lg" isFlexible style={styles.rationale}>
        <IconTile icon="camera-outline" />
        <AppText align="center">We use the camera only to read the table code. No picture is taken or kept.</AppText>
        <Button label="Open the camera" onPress={handleRequestPress} />
      </Column>
    );
  }
  return (
    <>
      <CameraView
        facing="back"
        barcodeScannerSettings={BARCODE_SETTINGS}
        onBarcodeScanned={({ data }) => onScan(data)}
        onMountError={() => onFailure("unavailable")}
        style={StyleSheet.absoluteFill}
      />
      <ViewfinderFrame />
    </>
  );
}

const styles = StyleSheet.create({
  rationale: { alignItems: "center", justifyContent: "center", padding: spacing.xl },
});
