import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { MemberAvatar } from "@/components/MemberAvatar";
import { Row } from "@/components/Row";
import { Touchable } from "@/components/Touchable";
import { colors } from "@/constants/colors";
import { radii, spacing } from "@/constants/layout";
import { getQueryData } from "@/hooks/getQueryData";
import { useDocument } from "@/hooks/useDocument";

import type { DateView } from "./DateView";
import { TicketStamp } from "./TicketStamp";

export function TicketGuests({ plannedDate, phase, userId, otherUserId, otherFirstName }: DateView): ReactElement {
  const navigation = useNavigation();
  const summary = getQueryData(useDocument("profileSummaries", otherUserId));
  const showsOriginal = plannedDate.status === "completed";

  return (
    <Touchable
      accessibilityHint={`Opens ${otherFirstName}’s profile`}
      disabled={summary === null}
      onPress={() =>
        navigation.navigate("MemberProfile", { userId: otherUserId, firstName: otherFirstName, showsOriginal })
      }
      style={styles.guests}
    >
      <Row isWrapping>
        <MemberAvatar userId={userId} showsOriginal />
        <View style={styles.overlappingAvatar}>
          <MemberAvatar userId={otherUserId} showsOriginal={showsOriginal} />
        </View>
        <TicketStamp phase={phase} />
      </Row>
      <AppText variant="heading" color="textInverse">
        You & {otherFirstName}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  guests: { gap: spacing.xs },
  overlappingAvatar: {
    marginLeft: -spacing.screen,
    marginRight: "auto",
    padding: 3,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceInverse,
  },
});
