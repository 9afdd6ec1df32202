import type { ComponentType } from "react";

import type { Backend } from "../backend/Backend";
import type { Billing } from "./Billing";
import type { Calendar } from "./Calendar";
import type { CodeScannerProps } from "./CodeScannerProps";
import type { CrashReporter } from "./CrashReporter";
import type { FileSharer } from "./FileSharer";
import type { LocationProvider } from "./LocationProvider";
import type { PhotoPicker } from "./PhotoPicker";
import type { PositionPickerMapProps } from "./PositionPickerMapProps";
import type { Push } from "./Push";
import type { VenueMapProps } from "./VenueMapProps";

/** The adapters that wrap a feature of the phone. */
export interface DeviceAdapters {
  calendar: Calendar;
  fileSharer: FileSharer;
  locationProvider: LocationProvider;
  photoPicker: PhotoPicker;
  CodeScanner: ComponentType<CodeScannerProps>;
  PositionPickerMap: ComponentType<PositionPickerMapProps>;
  VenueMap: ComponentType<VenueMapProps>;
}

/** What an entry point hands to the app. */
export interface Adapters extends DeviceAdapters {
  backend: Backend;
  /** Null until the operator connects a billing vendor. */
  billing: Billing | null;
  crashReporter: CrashReporter;
  push: Push;
}
