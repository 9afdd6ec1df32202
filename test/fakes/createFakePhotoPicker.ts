import type { PhotoPicker } from "@/services/adapters/PhotoPicker";

export function createFakePhotoPicker(): PhotoPicker {
  return {};
}
