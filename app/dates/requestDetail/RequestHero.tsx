import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Svg } from "react-native-svg";

import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { Column } from "@/components/Column";
import { Glow } from "@/components/illustrations/Glow";
import { MemberAvatar } from "@/components/MemberAvatar";
import { Row } from "@/components/Row";
import { sizes, spacing } from "@/constants/layout";
import { useSession } from "@/contexts/SessionContext";
import type { DateRequest } from "@/domain/models/dateRequest";
import { VENUE_TYPE_LABELS } from "@/domain/optionLabels";
import { getOtherUserId } from "@/domain/participants";
import { getQueryData } from "@/hooks/getQueryData";
import { useDocument } from "@/hooks/useDocument";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";

// Leaves room for two proposed times above the footer.
const SHORT_SCREEN_AVATAR_SIZE = 64;
const GLOW_SCALE = 2.3;

interface RequestHeroProps {
  request: DateRequest;
  title: string;
  message: string;
}

export function RequestHero({ request, title, message }: RequestHeroProps): ReactElement {
  const navigation = useNavigation();
  const otherUserId = getOtherUserId(request, useSession().userId);
  const summary = getQueryData(useDocument("profileSummaries", otherUserId));
  const avatarSize = useIsShortScreen() ? SHORT_SCREEN_AVATAR_SIZE : sizes.avatarLarge;
  const glowSize = avatarSize * GLOW_SCALE;

  return (
    <Column gap="sm" style={styles.hero}>
      <View style={styles.portrait}>
        <View style={styles.glow}>
          <Svg viewBox="0 0 100 100" width={glowSize} height={glowSize} aria-hidden>
            <Glow cx={50} cy={50} r={40} />
          </Svg>
        </View>
        <MemberAvatar userId={otherUserId} size={avatarSize} />
      </View>
      <AppText variant="heading" align="center" role="heading">
        {title}
      </AppText>
      <AppText color="textMuted" align="center">
        {message}
      </AppText>
      <Row isWrapping style={styles.details}>
        <Badge label={VENUE_TYPE_LABELS[request.venueType]} icon="storefront-outline" />
        {summary !== null && (
          <Button
            label={`About ${summary.firstName}, ${summary.age}`}
            variant="text"
            style={styles.profileLink}
            onPress={() =>
              navigation.navigate("MemberProfile", {
                userId: otherUserId,
                firstName: summary.firstName,
                showsOriginal: false,
              })
            }
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  hero: { paddingTop: spacing.xl },
  portrait: { alignItems: "center", justifyContent: "center", marginBottom: spacing.sm },
  glow: { position: "absolute", pointerEvents: "none" },
  details: { justifyContent: "center" },
  profileLink: { paddingHorizontal: spacing.sm },
});
