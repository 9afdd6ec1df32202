import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Column } from "@/components/Column";
import type { IconName } from "@/components/Icon";
import { IconTile } from "@/components/IconTile";
import { Row } from "@/components/Row";
import { Touchable } from "@/components/Touchable";
import { formatRelativeDate, formatTime } from "@/domain/formatTime";
import type { NotificationType, UserNotification } from "@/domain/models/notification";
import { NOTIFICATION_TEXT } from "@/domain/notificationText";
import type { EpochMs } from "@/domain/time";

const ICONS: Record<NotificationType, IconName> = {
  matchDelivered: "wine-outline",
  requestReceived: "mail-unread-outline",
  requestAccepted: "heart-outline",
  requestDeclined: "leaf-outline",
  requestCancelled: "close-circle-outline",
  requestExpired: "hourglass-outline",
  holdDeclined: "swap-horizontal-outline",
  holdExpired: "swap-horizontal-outline",
  venueCancelled: "swap-horizontal-outline",
  tableHeld: "time-outline",
  dateConfirmed: "checkmark-circle-outline",
  dateCancelled: "close-circle-outline",
  dateReminder: "alarm-outline",
  runningLate: "walk-outline",
  otherMemberCheckedIn: "location-outline",
  dateCompleted: "sparkles-outline",
  dateNoShow: "moon-outline",
  orderServed: "restaurant-outline",
  orderRefunded: "card-outline",
  messageReceived: "chatbubble-outline",
  bookingRequested: "book-outline",
  bookingCancelled: "close-circle-outline",
  bookingExpired: "hourglass-outline",
  guestRunningLate: "walk-outline",
  orderReceived: "receipt-outline",
  reviewApproved: "checkmark-circle-outline",
  reviewRejected: "create-outline",
};

interface NotificationRowProps {
  notification: UserNotification;
  isNew: boolean;
  nowMs: EpochMs;
  onPress: () => void;
}

export function NotificationRow({ notification, isNew, nowMs, onPress }: NotificationRowProps): ReactElement {
  const { type, createdAt } = notification;
  const { title, body } = NOTIFICATION_TEXT[type];

  return (
    <Touchable onPress={onPress}>
      <Card variant={isNew ? "highlighted" : "default"}>
        <Row gap="md" style={styles.row}>
          <IconTile icon={ICONS[type]} />
          <Column gap="xs" isFlexible>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="caption" color="textMuted">
              {body}
            </AppText>
            <AppText variant="overline" color={isNew ? "primary" : "textMuted"}>
              {isNew && "New · "}
              {formatRelativeDate(createdAt, nowMs)} · {formatTime(createdAt)}
            </AppText>
          </Column>
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start" },
});
