import * as Location from "expo-location";

import { MINUTE_MS } from "@/domain/time";

import type { LocationPermission, LocationProvider } from "./LocationProvider";

const MAX_POSITION_AGE_MS = 10 * MINUTE_MS;

function convertToPermission({ granted, canAskAgain }: Location.LocationPermissionResponse): LocationPermission {
  if (granted) {
    return "granted";
  }
  return canAskAgain ? "requestable" : "denied";
}

export const expoLocationProvider: LocationProvider = {
  getPermission: async () => convertToPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => convertToPermission(await Location.requestForegroundPermissionsAsync()),
  async getPosition() {
    if (!(await Location.hasServicesEnabledAsync())) {
      return null;
    }
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }));
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
