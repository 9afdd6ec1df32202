import { type BarcodeSettings, CameraView, useCameraPermissions } from "expo-camera";
import { type ReactElement, useEffect } from "react";
import { StyleSheet } from "react-native";

import type { CodeScannerProps } from "@/services/adapters/CodeScannerProps";

import { CameraRationale } from "../CameraRationale";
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
    return <CameraRationale onContinue={handleRequestPress} />;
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
