import { Image, type ImageErrorEventData, type ImageProps } from "expo-image";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useSession } from "@/contexts/SessionContext";
import type { PhotoLocator } from "@/domain/models/photoKind";
import { usePhotoSource } from "@/hooks/usePhotoSource";

const FADE_IN_MS = 200;

interface PrivatePhotoProps extends Omit<ImageProps, "source" | "cachePolicy"> {
  locator: PhotoLocator;
}

/** Another member's photo is never cached, because access to it can end at any time. */
function getCachePolicy({ kind, parentId }: PhotoLocator, userId: string): ImageProps["cachePolicy"] {
  if (kind === "venueCover") {
    return "memory-disk";
  }
  return parentId === userId ? "memory" : "none";
}

/**
 * An original photo, fetched through `getPhoto`. It is transparent while it loads and if access is denied, so place it
 * over a fallback.
 */
export function PrivatePhoto({ locator, onError, ...imageProps }: PrivatePhotoProps): ReactElement {
  const cachePolicy = getCachePolicy(locator, useSession().userId);
  const { source, discardSource } = usePhotoSource(locator, cachePolicy === "none");

  function handleError(event: ImageErrorEventData): void {
    discardSource();
    onError?.(event);
  }

  if (source === null) {
    return <View style={imageProps.style} />;
  }
  return (
    <Image
      accessibilityLabel=""
      contentFit="cover"
      transition={FADE_IN_MS}
      {...imageProps}
      source={source}
      recyclingKey={locator.photoId}
      cachePolicy={cachePolicy}
      onError={handleError}
    />
  );
}
