import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { PrivatePhoto } from "@/components/PrivatePhoto";
import type { BlurredPhoto } from "@/domain/models/profile";

interface ProfilePhotoProps {
  userId: string;
  photo: BlurredPhoto;
  showsOriginal: boolean;
}

/** Fills its parent. The blurred copy shows while the original loads, and if the server denies it. */
export function ProfilePhoto({ userId, photo, showsOriginal }: ProfilePhotoProps): ReactElement {
  return (
    <>
      <Image source={photo.blurredDataUri} accessibilityLabel="" cachePolicy="memory" style={StyleSheet.absoluteFill} />
      {showsOriginal && (
        <PrivatePhoto
          locator={{ kind: "profile", parentId: userId, photoId: photo.id }}
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );
}
