import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Column } from "@/components/Column";
import { Icon } from "@/components/Icon";
import { MemberAvatar } from "@/components/MemberAvatar";
import { Row } from "@/components/Row";
import { Touchable } from "@/components/Touchable";
import { colors } from "@/constants/colors";
import { radii, sizes, spacing } from "@/constants/layout";
import { useSession } from "@/contexts/SessionContext";
import { getReadMarkerId, hasUnreadMessage } from "@/domain/chat";
import { formatRelativeDate, formatTime } from "@/domain/formatTime";
import type { Conversation } from "@/domain/models/conversation";
import type { EpochMs } from "@/domain/time";
import { useDocument } from "@/hooks/useDocument";

import { getConversationPreview } from "./getConversationPreview";
import { isSameLocalDay } from "./isSameLocalDay";
import { useOutboxEntries } from "./OutboxContext";
import { useOtherMember } from "./useOtherMember";

const AVATAR_SIZE = 64;

interface ConversationRowProps {
  conversation: Conversation;
  nowMs: EpochMs;
}

export function ConversationRow({ conversation, nowMs }: ConversationRowProps): ReactElement {
  const navigation = useNavigation();
  const { userId } = useSession();
  const { id, open, lastActivityAt } = conversation;
  const { avatarUserId, firstName } = useOtherMember(conversation);
  const readMarker = useDocument("readMarkers", getReadMarkerId(id, userId));
  const isUnread = readMarker.status === "ready" && hasUnreadMessage(conversation, userId, readMarker.data);
  const preview = getConversationPreview(conversation, userId, useOutboxEntries(id).at(-1));
  const time = isSameLocalDay(lastActivityAt, nowMs)
    ? formatTime(lastActivityAt)
    : formatRelativeDate(lastActivityAt, nowMs);

  return (
    <Touchable
      aria-label={`${firstName}${isUnread ? ", unread" : ""}. ${preview.text}. ${time}`}
      onPress={() => navigation.navigate("ChatThread", { conversationId: id })}
      style={styles.row}
    >
      <MemberAvatar userId={avatarUserId} size={AVATAR_SIZE} showsOriginal />
      <Column isFlexible>
        <Row>
          <AppText variant="subheading" color={open ? "text" : "textMuted"} numberOfLines={1} style={styles.flexible}>
            {firstName}
          </AppText>
          <AppText variant="caption" color={isUnread ? "primary" : "textMuted"}>
            {time}
          </AppText>
        </Row>
        <Row>
          {!open && <Icon name="lock-closed-outline" color="textMuted" size={sizes.iconSmall} />}
          <AppText
            variant={isUnread ? "bodyStrong" : "body"}
            color={isUnread ? "text" : preview.color}
            numberOfLines={1}
            style={styles.flexible}
          >
            {preview.text}
          </AppText>
          {isUnread && <View style={styles.unreadMark} />}
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  flexible: { flex: 1 },
  unreadMark: { width: 10, height: 10, borderRadius: radii.full, backgroundColor: colors.primary },
});
