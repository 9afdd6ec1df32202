import type { Coordinates } from "@/domain/geo";
import type { LocationPermission, LocationProvider } from "@/services/adapters/LocationProvider";

const BRISTOL_HARBOUR: Coordinates = { lat: 51.4485, lng: -2.6006 };

/** Grants the permission on the first request, and then reports `position`. */
export function createFakeLocationProvider(position: Coordinates | null = BRISTOL_HARBOUR): LocationProvider {
  let permission: LocationPermission = "requestable";

  return {
    getPermission: () => Promise.resolve(permission),
    requestPermission() {
      permission = "granted";
      return Promise.resolve(permission);
    },
    getPosition: () => Promise.resolve(position),
  };
}
