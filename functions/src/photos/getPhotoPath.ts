import type { PhotoLocator } from "../../../domain/models/photoKind";

/** Returns the path of a photo in the blob store. */
export function getPhotoPath({ kind, parentId, photoId }: PhotoLocator): string {
  switch (kind) {
    case "profile":
      return `users/${parentId}/photos/${photoId}.jpg`;
    case "visualRef":
      return `users/${parentId}/visualRefs/${photoId}.jpg`;
    case "venueCover":
      return `venues/${parentId}/covers/${photoId}.jpg`;
    case "reported":
      return `reports/${parentId}/${photoId}.jpg`;
  }
}
