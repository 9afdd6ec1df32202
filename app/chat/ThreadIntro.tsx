import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Svg } from "react-native-svg";

import { AppText } from "@/components/AppText";
import { Column } from "@/components/Column";
import { Glow } from "@/components/illustrations/Glow";
import { MemberAvatar } from "@/components/MemberAvatar";
import { sizes, spacing } from "@/constants/layout";
import { formatLongDate } from "@/domain/formatTime";
import type { Conversation } from "@/domain/models/conversation";

import { useOtherMember } from "./useOtherMember";

const GLOW_RADIUS = sizes.avatarLarge / 2 + spacing.xxxl;

interface ThreadIntroProps {
  conversation: Conversation;
}

/** The start of a thread: who the member met, where and when. */
export function ThreadIntro({ conversation }: ThreadIntroProps): ReactElement {
  const { avatarUserId, objectName } = useOtherMember(conversation);

  return (
    <Column gap="xs" style={styles.intro}>
      <View style={styles.portrait}>
        {conversation.open && (
          <Svg width={2 * GLOW_RADIUS} height={2 * GLOW_RADIUS} style={styles.glow} aria-hidden>
            <Glow cx={GLOW_RADIUS} cy={GLOW_RADIUS} r={GLOW_RADIUS} />
          </Svg>
        )}
        <MemberAvatar userId={avatarUserId} size={sizes.avatarLarge} showsOriginal />
      </View>
      <AppText variant="heading" align="center" role="heading">
        You met {objectName}
      </AppText>
      <AppText variant="caption" color="textMuted" align="center">
        {conversation.venueName} · {formatLongDate(conversation.metAt)}
      </AppText>
      {conversation.open && (
        <AppText variant="companion" color="primary" align="center" style={styles.invitation}>
          Pick up where you left off.
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  intro: { paddingBottom: spacing.lg },
  portrait: { alignItems: "center", paddingTop: spacing.xxxl, paddingBottom: spacing.sm },
  invitation: { paddingTop: spacing.md },
  glow: { position: "absolute", top: 0 },
});
