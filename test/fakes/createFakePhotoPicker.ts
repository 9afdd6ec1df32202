import type { PhotoPicker } from "@/services/adapters/PhotoPicker";

export const PICKED_PHOTO_BASE64 = "cGlja2VkIHBob3Rv";

/** A picker in which the user always chooses `PICKED_PHOTO_BASE64`. */
export function createFakePhotoPicker(): PhotoPicker {
  return { pickPhoto: () => Promise.resolve(PICKED_PHOTO_BASE64) };
}
