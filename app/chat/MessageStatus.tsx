import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Row } from "@/components/Row";
import { sizes, spacing } from "@/constants/layout";
import { useIsOnline } from "@/contexts/ConnectivityContext";
import { formatTime } from "@/domain/formatTime";

import type { ThreadMessage } from "./threadRows";

interface MessageStatusProps {
  message: ThreadMessage;
  isOwn: boolean;
}

/** The line below a bubble: when the message was sent, or why it has not been. */
export function MessageStatus({ message: { status, sentAt }, isOwn }: MessageStatusProps): ReactElement {
  const queuedLabel = useIsOnline() ? "Sending" : "Waiting to send";
  const label = { sent: formatTime(sentAt), queued: queuedLabel, failed: "Not sent. Tap it for options." }[status];
  const color = status === "failed" ? "danger" : "textMuted";

  return (
    <Row gap="xs" style={[styles.status, isOwn && styles.ownStatus]}>
      {status !== "sent" && (
        <Icon name={status === "failed" ? "alert-circle" : "time-outline"} color={color} size={sizes.iconSmall} />
      )}
      <AppText variant="caption" color={color}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
  ownStatus: { alignSelf: "flex-end" },
});
