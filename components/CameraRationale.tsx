import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "@/constants/layout";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { Column } from "./Column";
import { Icon } from "./Icon";

const ICON_SIZE = 56;

interface CameraRationaleProps {
  onContinue: () => void;
}

/** Says why the camera is needed, before the system asks for the permission. */
export function CameraRationale({ onContinue }: CameraRationaleProps): ReactElement {
  return (
    <Column gap="lg" isFlexible style={styles.rationale}>
      <Icon name="qr-code-outline" color="primary" size={ICON_SIZE} />
      <AppText align="center">We use the camera only to read the table code. No picture is taken or kept.</AppText>
      <Button label="Open the camera" onPress={onContinue} />
    </Column>
  );
}

const styles = StyleSheet.create({
  rationale: { alignItems: "center", justifyContent: "center", padding: spacing.xl },
});
