export interface PhotoPicker {
  /** Resolves with the chosen photo as a resized JPEG in base64, or with null if the user cancels. */
  pickPhoto: () => Promise<string | null>;
}
