import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Column } from "@/components/Column";
import { MessageBubble } from "@/components/MessageBubble";
import { spacing } from "@/constants/layout";
import { useSession } from "@/contexts/SessionContext";
import { formatRelativeDate } from "@/domain/formatTime";
import type { EpochMs } from "@/domain/time";

import { MessageStatus } from "./MessageStatus";
import type { ThreadRow } from "./threadRows";

interface MessageRowProps {
  row: ThreadRow;
  otherFirstName: string;
  nowMs: EpochMs;
  onPress: () => void;
}

export function MessageRow({ row, otherFirstName, nowMs, onPress }: MessageRowProps): ReactElement {
  const { message, isFirstOfDay, isLastOfGroup, hasNewSender } = row;
  const isOwn = message.senderId === useSession().userId;
  const senderName = isOwn ? "You" : otherFirstName;
  const variant = isOwn ? "outgoing" : "incoming";

  return (
    <Column gap="xs" style={hasNewSender ? styles.newSenderRow : styles.row}>
      {isFirstOfDay && (
        <AppText variant="overline" color="textMuted" align="center" role="heading" style={styles.day}>
          {formatRelativeDate(message.sentAt, nowMs)}
        </AppText>
      )}
      {message.unsent ? (
        <MessageBubble text={`${senderName} unsent a message`} variant={variant} isUnsent />
      ) : (
        <MessageBubble
          text={message.body}
          variant={variant}
          isPending={message.status !== "sent"}
          accessibilityLabel={`${senderName}: ${message.body}`}
          onPress={onPress}
        />
      )}
      {(isLastOfGroup || message.status === "failed") && <MessageStatus message={message} isOwn={isOwn} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.xs },
  newSenderRow: { paddingTop: spacing.md },
  day: { paddingVertical: spacing.sm },
});
