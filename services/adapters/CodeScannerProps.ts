export type CameraFailure = "permissionDenied" | "unavailable";

/** A camera view that fills its parent and asks for the permission itself. */
export interface CodeScannerProps {
  /** Called with the text of a QR code, repeatedly for as long as the code is in view. */
  onScan: (text: string) => void;
  onFailure: (failure: CameraFailure) => void;
}
