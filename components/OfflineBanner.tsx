import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { colors } from "@/constants/colors";
import { sizes, spacing } from "@/constants/layout";
import { useIsOnline } from "@/contexts/ConnectivityContext";
import { useIsServerUnreachable } from "@/contexts/ServerConnectionContext";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Row } from "./Row";

interface OfflineBannerProps {
  message?: string;
}

export function OfflineBanner({
  message = "You’re offline. Showing what’s saved.",
}: OfflineBannerProps): ReactElement | null {
  const isOnline = useIsOnline();
  const isServerUnreachable = useIsServerUnreachable();

  if (isOnline && !isServerUnreachable) {
    return null;
  }
  return (
    <Row aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={sizes.iconSmall} />
      <AppText variant="caption" style={styles.message}>
        {isOnline ? "We can’t connect. Showing what’s saved." : message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: "center",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surfaceAccent,
  },
  message: { flexShrink: 1 },
});
