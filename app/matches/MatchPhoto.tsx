import { useNavigation } from "@react-navigation/native";
import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { SilhouetteIllustration } from "@/components/illustrations/SilhouetteIllustration";
import { MemberTitle } from "@/components/MemberTitle";
import { PhotoStatusLabel } from "@/components/PhotoStatusLabel";
import { Row } from "@/components/Row";
import { Touchable } from "@/components/Touchable";
import { colors } from "@/constants/colors";
import { radii, sizes, spacing } from "@/constants/layout";
import type { ProfileSummary } from "@/domain/models/profile";
import { TRAIT_LABELS } from "@/domain/optionLabels";

import { SafetyButton } from "../safety/SafetyButton";
import { useMatchPhotoHeight } from "./useMatchPhotoHeight";

// The card's surface at rising opacity. The name sits on the last two stops, so it stays legible on any photo.
const FADE_COLORS = [`${colors.surface}00`, `${colors.surface}40`, `${colors.surface}B8`, colors.surface] as const;
const FADE_LOCATIONS = [0, 0.25, 0.55, 1] as const;
// Faces usually sit above the centre of a portrait.
const PHOTO_POSITION = { top: "25%", left: "50%" } as const;

interface MatchPhotoProps {
  summary: ProfileSummary;
}

/** The top of a match card. It opens the candidate's full profile. */
export function MatchPhoto({ summary }: MatchPhotoProps): ReactElement {
  const navigation = useNavigation();
  const minHeight = useMatchPhotoHeight();
  const { userId, firstName, age, city, pace, photos } = summary;
  const [photo] = photos;
  const subtitle = `${city} · ${TRAIT_LABELS[pace]}`;

  return (
    <View>
      <Touchable
        aria-label={`${firstName}, ${age}. ${subtitle}. See profile`}
        onPress={() => navigation.navigate("MemberProfile", { userId, firstName, showsOriginal: false })}
        style={[styles.photo, { minHeight }]}
      >
        <View style={StyleSheet.absoluteFill}>
          {photo ? (
            <Image
              source={photo.blurredDataUri}
              accessibilityLabel=""
              cachePolicy="memory"
              contentPosition={PHOTO_POSITION}
              style={styles.image}
            />
          ) : (
            <SilhouetteIllustration />
          )}
        </View>
        <LinearGradient colors={FADE_COLORS} locations={FADE_LOCATIONS} style={styles.caption}>
          <Row>
            <MemberTitle summary={summary} style={styles.name} />
            <Row gap="xs" style={styles.profileHint}>
              <AppText variant="badge">{photos.length > 1 ? `${photos.length} photos` : "Profile"}</AppText>
              <Icon name="chevron-forward" size={sizes.iconSmall} />
            </Row>
          </Row>
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        </LinearGradient>
      </Touchable>
      <Row style={styles.overlay}>
        <PhotoStatusLabel hasPhoto={photo !== undefined} />
        <View style={styles.safetyButton}>
          <SafetyButton userId={userId} firstName={firstName} icon="ellipsis-horizontal" />
        </View>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { justifyContent: "flex-end" },
  image: { flex: 1 },
  caption: {
    paddingHorizontal: spacing.lg,
    paddingTop: 2 * spacing.xxl,
    paddingBottom: spacing.md,
  },
  name: { flex: 1 },
  profileHint: {
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.neutralTint,
  },
  overlay: {
    position: "absolute",
    top: spacing.md,
    left: spacing.lg,
    right: spacing.md,
    justifyContent: "space-between",
    pointerEvents: "box-none",
  },
  safetyButton: { borderRadius: radii.full, backgroundColor: colors.scrim },
});
