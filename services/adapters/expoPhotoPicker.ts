import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

import { MAX_PHOTO_EDGE_PX } from "@/domain/photoUpload";

import type { PhotoPicker } from "./PhotoPicker";

const JPEG_QUALITY = 0.85;

/** Measures the decoded image, because the picker reports a size of 0 for some files. */
async function loadResizedImage(uri: string): Promise<ImageRef> {
  const manipulation = ImageManipulator.manipulate(uri);
  const image = await manipulation.renderAsync();
  if (Math.max(image.width, image.height) <= MAX_PHOTO_EDGE_PX) {
    return image;
  }
  const size = image.width > image.height ? { width: MAX_PHOTO_EDGE_PX } : { height: MAX_PHOTO_EDGE_PX };
  return manipulation.resize(size).renderAsync();
}

/** Uses the system picker, which needs no photo library permission. */
export const expoPhotoPicker: PhotoPicker = {
  async pickPhoto() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: ["images"] });
    const asset = assets?.[0];
    if (asset === undefined) {
      return null;
    }

    const image = await loadResizedImage(asset.uri);
    const { base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true });
    if (base64 === undefined) {
      throw new Error("saveAsync returned no base64 data");
    }
    return base64;
  },
};
