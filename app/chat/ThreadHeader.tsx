import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { MemberAvatar } from "@/components/MemberAvatar";
import { StackHeader } from "@/components/StackHeader";
import { Touchable } from "@/components/Touchable";
import { sizes, spacing } from "@/constants/layout";
import type { Conversation } from "@/domain/models/conversation";
import { ERASED_USER_ID } from "@/domain/models/user";

import { SafetyButton } from "../safety/SafetyButton";
import { useOtherMember } from "./useOtherMember";

interface ThreadHeaderProps {
  conversation: Conversation;
}

/** A member who has requested deletion can still be reported, until their data is erased. */
export function ThreadHeader({ conversation }: ThreadHeaderProps): ReactElement {
  const navigation = useNavigation();
  const { otherUserId, avatarUserId, firstName, objectName } = useOtherMember(conversation);

  const identity = (
    <>
      <MemberAvatar userId={avatarUserId} size={sizes.avatarSmall} showsOriginal />
      <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
        {firstName}
      </AppText>
    </>
  );

  return (
    <StackHeader
      actions={otherUserId !== ERASED_USER_ID && <SafetyButton userId={otherUserId} firstName={objectName} />}
    >
      {conversation.open ? (
        <Touchable
          aria-label={`${firstName}’s profile`}
          onPress={() => navigation.navigate("MemberProfile", { userId: otherUserId, firstName, showsOriginal: true })}
          style={styles.identity}
        >
          {identity}
        </Touchable>
      ) : (
        <View style={styles.identity}>{identity}</View>
      )}
    </StackHeader>
  );
}

const styles = StyleSheet.create({
  identity: { minHeight: sizes.touchTarget, flexDirection: "row", alignItems: "center", gap: spacing.md },
  name: { flexShrink: 1 },
});
