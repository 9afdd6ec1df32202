import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Chip } from "@/components/Chip";
import { Row } from "@/components/Row";
import { sizes } from "@/constants/layout";
import { useOpenSettings } from "@/hooks/useOpenSettings";

import type { DevicePosition } from "./useDevicePosition";

const MESSAGES: Record<DevicePosition["status"], string> = {
  loading: "Sorting by distance…",
  requestable: "Sort by where you are? Your location stays on this phone.",
  denied: "Location is off, so distances are from your city centre.",
  unavailable: "We couldn’t find you, so distances are from your city centre.",
  ready: "Nearest to you first. Your location stays on this phone.",
};

interface LocationRowProps {
  devicePosition: DevicePosition;
}

export function LocationRow({ devicePosition: { status, requestPosition } }: LocationRowProps): ReactElement {
  const openSettings = useOpenSettings();

  return (
    <Row style={styles.row}>
      <AppText variant="caption" color="textMuted" aria-live="polite" style={styles.message}>
        {MESSAGES[status]}
      </AppText>
      {status === "requestable" && <Chip label="Near me" icon="navigate-outline" onPress={requestPosition} />}
      {status === "unavailable" && <Chip label="Try again" onPress={requestPosition} />}
      {status === "denied" && (
        <Chip label="Turn on" accessibilityLabel="Turn on location in Settings" onPress={openSettings} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget },
  message: { flex: 1 },
});
