import type { PhotoPicker } from "./PhotoPicker";

export const expoPhotoPicker: PhotoPicker = {};
