import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors } from "@/constants/colors";
import { radii, sizes } from "@/constants/layout";
import { getQueryData } from "@/hooks/getQueryData";
import { useDocument } from "@/hooks/useDocument";

import { Icon } from "./Icon";
import { PrivatePhoto } from "./PrivatePhoto";

interface MemberAvatarProps {
  /** Null shows the silhouette without a read, for a member whose summary is known to be inaccessible. */
  userId: string | null;
  size?: number;
  /** Requests the original. The server grants it only to its owner and to a member who has met them. */
  showsOriginal?: boolean;
}

/** A member's first photo. Shows a silhouette if they have none or their summary is not accessible. */
export function MemberAvatar({ userId, size = sizes.avatar, showsOriginal = false }: MemberAvatarProps): ReactElement {
  const summary = getQueryData(useDocument("profileSummaries", userId));
  const photo = summary?.photos[0];

  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <Icon name="person" color="textMuted" size={size / 2} />
      {photo && (
        <Image
          source={photo.blurredDataUri}
          accessibilityLabel=""
          recyclingKey={photo.id}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
      {photo && showsOriginal && (
        <PrivatePhoto
          locator={{ kind: "profile", parentId: summary.userId, photoId: photo.id }}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.full,
    backgroundColor: colors.surfaceAccent,
  },
});
