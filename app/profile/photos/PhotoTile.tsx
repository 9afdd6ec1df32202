import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { IconTile } from "@/components/IconTile";
import { Touchable } from "@/components/Touchable";
import { colors } from "@/constants/colors";
import { radii, sizes, spacing } from "@/constants/layout";
import type { Photo } from "@/domain/models/profile";

import { ProfilePhoto } from "./ProfilePhoto";

interface PhotoTileProps {
  order: number;
  /** Undefined for an empty tile. */
  photo: Photo | undefined;
  isUploading: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function PhotoTile({ order, photo, isUploading, isDisabled, onPress }: PhotoTileProps): ReactElement {
  if (photo === undefined) {
    return (
      <Touchable
        aria-label={`Add photo ${order}`}
        aria-busy={isUploading}
        disabled={isDisabled}
        onPress={onPress}
        style={[styles.tile, styles.emptyTile]}
      >
        {isUploading ? (
          <ActivityIndicator color={colors.primary} aria-hidden />
        ) : (
          <IconTile icon="add" color={isDisabled ? "border" : "primary"} />
        )}
        {order === 1 && (
          <AppText variant="captionStrong" color="textMuted">
            Your first photo
          </AppText>
        )}
      </Touchable>
    );
  }

  return (
    <Touchable aria-label={`Change photo ${order}`} disabled={isDisabled} onPress={onPress} style={styles.tile}>
      <ProfilePhoto userId={photo.userId} photo={photo} showsOriginal />
      <View style={styles.editBadge}>
        <Icon name="create-outline" size={sizes.iconSmall} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, overflow: "hidden", borderRadius: radii.card, backgroundColor: colors.surface },
  emptyTile: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.border,
  },
  editBadge: {
    position: "absolute",
    right: spacing.sm,
    bottom: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
  },
});
