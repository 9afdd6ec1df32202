import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Column } from "@/components/Column";
import { Icon } from "@/components/Icon";
import { MemberAvatar } from "@/components/MemberAvatar";
import { Row } from "@/components/Row";
import { Touchable } from "@/components/Touchable";
import { colors } from "@/constants/colors";
import { radii, sizes } from "@/constants/layout";
import { useSession } from "@/contexts/SessionContext";
import { getOtherNameAsObject } from "@/domain/formerMembers";
import { getOtherUserId } from "@/domain/participants";
import { useNow } from "@/hooks/useNow";

import { describeNextStep } from "./describeNextStep";
import { useNextStep } from "./useNextStep";

/** The member's most urgent step, as one button. Renders nothing if there is none. */
export function NextStepCard(): ReactElement | null {
  const navigation = useNavigation();
  const { userId } = useSession();
  const nowMs = useNow();
  const step = useNextStep(nowMs);
  if (step === null) {
    return null;
  }
  const { kind, subject } = step;
  const { title, subtitle } = describeNextStep(step, getOtherNameAsObject(subject, userId), nowMs);

  function openStep(): void {
    switch (kind) {
      case "answerRequest":
        navigation.navigate("RequestDetail", { requestId: subject.id });
        break;
      case "pickTable":
        navigation.navigate("VenuePicker", { requestId: subject.id });
        break;
      case "checkIn":
        navigation.navigate("CheckIn", { dateId: subject.id });
        break;
      case "waitAtTable":
        navigation.navigate("DateDetail", { dateId: subject.id });
        break;
      case "order":
        navigation.navigate("TableMenu", { dateId: subject.id });
        break;
      case "giveFeedback":
        navigation.navigate("Feedback", { dateId: subject.id });
    }
  }

  return (
    <Touchable aria-label={`Next step: ${title}. ${subtitle}`} onPress={openStep}>
      <Card variant="highlighted">
        <Row gap="md">
          <MemberAvatar userId={getOtherUserId(subject, userId)} />
          <Column isFlexible>
            <AppText variant="overline" color="primary">
              Next step
            </AppText>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="caption" color="textMuted">
              {subtitle}
            </AppText>
          </Column>
          <View style={styles.arrow}>
            <Icon name="arrow-forward" color="textInverse" />
          </View>
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  arrow: {
    width: sizes.avatarSmall,
    height: sizes.avatarSmall,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
});
