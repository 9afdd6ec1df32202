import { Image, type ImageProps } from "expo-image";
import type { ReactElement } from "react";

import type { PhotoLocator } from "@/domain/models/photoKind";
import { usePhotoSource } from "@/hooks/usePhotoSource";

const FADE_IN_MS = 200;

interface PrivatePhotoProps extends Omit<ImageProps, "source" | "cachePolicy"> {
  locator: PhotoLocator;
}

/**
 * An original photo, fetched through `getPhoto`. It is transparent while it loads and if access is denied, so place it
 * over a fallback. Only venue covers are cached: access to a member's photo can end at any time.
 */
export function PrivatePhoto({ locator, ...imageProps }: PrivatePhotoProps): ReactElement {
  const source = usePhotoSource(locator);

  return (
    <Image
      accessibilityLabel=""
      contentFit="cover"
      transition={FADE_IN_MS}
      {...imageProps}
      source={source}
      recyclingKey={locator.photoId}
      cachePolicy={locator.kind === "venueCover" ? "disk" : "none"}
    />
  );
}
