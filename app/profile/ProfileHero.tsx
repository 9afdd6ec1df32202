import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/AppText";
import { SilhouetteIllustration } from "@/components/illustrations/SilhouetteIllustration";
import { MemberTitle } from "@/components/MemberTitle";
import { PhotoStatusLabel } from "@/components/PhotoStatusLabel";
import { colors } from "@/constants/colors";
import { radii, spacing } from "@/constants/layout";
import type { ProfileSummary } from "@/domain/models/profile";

import { PhotoPager } from "./photos/PhotoPager";

const PHOTO_ASPECT_RATIO = 5 / 6;

interface ProfileHeroProps {
  summary: ProfileSummary;
  showsOriginal: boolean;
}

export function ProfileHero({ summary, showsOriginal }: ProfileHeroProps): ReactElement {
  const width = useWindowDimensions().width - 2 * spacing.screen;
  const height = width / PHOTO_ASPECT_RATIO;
  const hasPhotos = summary.photos.length > 0;

  return (
    <View style={styles.card}>
      {hasPhotos ? (
        <PhotoPager summary={summary} showsOriginal={showsOriginal} width={width} height={height} />
      ) : (
        <View style={{ height }}>
          <SilhouetteIllustration />
        </View>
      )}
      {!(hasPhotos && showsOriginal) && (
        <View style={styles.photoStatus}>
          <PhotoStatusLabel hasPhoto={hasPhotos} />
        </View>
      )}
      <LinearGradient
        colors={[colors.transparent, colors.scrim, colors.surface]}
        locations={[0, 0.65, 1]}
        style={styles.caption}
      >
        <MemberTitle summary={summary} role="heading" />
        <AppText>{summary.city}</AppText>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: "hidden", borderRadius: radii.sheet, backgroundColor: colors.surfaceRaised },
  photoStatus: { position: "absolute", top: spacing.md, left: spacing.md, pointerEvents: "none" },
  caption: {
    position: "absolute",
    right: 0,
    bottom: 0,
    left: 0,
    padding: spacing.screen,
    paddingTop: 2 * spacing.xxxl,
    pointerEvents: "none",
  },
});
