import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { PrivatePhoto } from "@/components/PrivatePhoto";
import { colors } from "@/constants/colors";
import { radii, spacing } from "@/constants/layout";

interface SubmittedCoverProps {
  venueId: string;
  coverPhotoId: string | null;
}

/** Unlike `VenueCover`, this crops nothing and lets a reviewer tell a photo that has not loaded from no photo. */
export function SubmittedCover({ venueId, coverPhotoId }: SubmittedCoverProps): ReactElement {
  return (
    <View style={styles.frame}>
      <Icon name="image-outline" color="textMuted" />
      <AppText variant="caption" color="textMuted" aria-hidden={coverPhotoId !== null}>
        {coverPhotoId === null ? "No cover photo" : "Loading"}
      </AppText>
      {coverPhotoId !== null && (
        <PrivatePhoto
          locator={{ kind: "venueCover", parentId: venueId, photoId: coverPhotoId }}
          accessibilityLabel="Cover photo"
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: "100%",
    aspectRatio: 16 / 9,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    overflow: "hidden",
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceRaised,
  },
});
