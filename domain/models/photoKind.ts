/** Selects the authorization check that `getPhoto` applies. */
export const PHOTO_KINDS = ["profile", "visualRef", "venueCover", "reported"] as const;
export type PhotoKind = (typeof PHOTO_KINDS)[number];

export interface PhotoLocator {
  kind: PhotoKind;
  /** The user id for `profile` and `visualRef`, the venue id for `venueCover`, the report id for `reported`. */
  parentId: string;
  photoId: string;
}
