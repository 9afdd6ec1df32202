import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/Badge";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { PrivatePhoto } from "@/components/PrivatePhoto";
import { colors } from "@/constants/colors";
import { radii, sizes, spacing } from "@/constants/layout";
import type { VisualRef } from "@/domain/models/match";

interface VisualRefTileProps {
  visualRef: VisualRef;
  index: number;
  /** True for a reference over the plan's limit, which matching ignores. */
  isUnused: boolean;
  onDelete: () => void;
}

export function VisualRefTile({ visualRef, index, isUnused, onDelete }: VisualRefTileProps): ReactElement {
  return (
    <View style={styles.tile}>
      <Icon name="image-outline" color="border" size={sizes.iconTile} />
      <PrivatePhoto
        locator={{ kind: "visualRef", parentId: visualRef.userId, photoId: visualRef.id }}
        accessibilityLabel={`Reference photo ${index + 1}`}
        style={StyleSheet.absoluteFill}
      />
      {isUnused && (
        <View style={[StyleSheet.absoluteFill, styles.unusedOverlay]}>
          <Badge label="Not in use" icon="pause" isInverse />
        </View>
      )}
      <View style={styles.deleteButton}>
        <IconButton icon="trash-outline" label={`Delete photo ${index + 1}`} onPress={onDelete} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  unusedOverlay: {
    alignItems: "flex-start",
    justifyContent: "flex-end",
    padding: spacing.md,
    backgroundColor: colors.scrim,
  },
  deleteButton: {
    position: "absolute",
    top: spacing.sm,
    right: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
  },
});
