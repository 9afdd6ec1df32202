import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";

import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { Column } from "@/components/Column";
import { MemberAvatar } from "@/components/MemberAvatar";
import { colors } from "@/constants/colors";
import { radii, spacing } from "@/constants/layout";
import { useUser } from "@/contexts/UserContext";
import { hasCheckedIn } from "@/domain/dateRules";
import type { PlannedDate } from "@/domain/models/plannedDate";
import { getFirstName } from "@/domain/participants";

const AVATAR_SIZE = 92;

interface GuestPresenceProps {
  plannedDate: PlannedDate;
  userId: string;
}

export function GuestPresence({ plannedDate, userId }: GuestPresenceProps): ReactElement {
  const isCurrentUser = useUser().id === userId;
  const isCheckedIn = hasCheckedIn(plannedDate, userId);
  const delayMinutes = plannedDate.runningLateMinutes[userId];

  return (
    <Column gap="sm" isFlexible accessible style={styles.guest}>
      <View style={[styles.ring, isCheckedIn && styles.checkedInRing]}>
        <MemberAvatar userId={userId} size={AVATAR_SIZE} showsOriginal={isCurrentUser} />
      </View>
      <AppText variant="bodyStrong" numberOfLines={1}>
        {isCurrentUser ? "You" : getFirstName(plannedDate, userId)}
      </AppText>
      {isCheckedIn ? (
        <Animated.View entering={ZoomIn}>
          <Badge label="Here" icon="checkmark" tone="success" />
        </Animated.View>
      ) : (
        <Badge label={delayMinutes === undefined ? "Not yet" : `${delayMinutes} min late`} tone="primary" />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  guest: { alignItems: "center" },
  ring: {
    padding: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.border,
    borderStyle: "dashed",
  },
  checkedInRing: { borderColor: colors.success, borderStyle: "solid" },
});
