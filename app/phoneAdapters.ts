import { NativeCodeScanner } from "@/components/native/NativeCodeScanner";
import { NativePositionPickerMap } from "@/components/native/NativePositionPickerMap";
import { NativeVenueMap } from "@/components/native/NativeVenueMap";
import type { DeviceAdapters } from "@/services/adapters/Adapters";
import { expoCalendar } from "@/services/adapters/expoCalendar";
import { expoFileSharer } from "@/services/adapters/expoFileSharer";
import { expoLocationProvider } from "@/services/adapters/expoLocationProvider";
import { expoPhotoPicker } from "@/services/adapters/expoPhotoPicker";

export const phoneAdapters: DeviceAdapters = {
  calendar: expoCalendar,
  fileSharer: expoFileSharer,
  locationProvider: expoLocationProvider,
  photoPicker: expoPhotoPicker,
  CodeScanner: NativeCodeScanner,
  PositionPickerMap: NativePositionPickerMap,
  VenueMap: NativeVenueMap,
};
