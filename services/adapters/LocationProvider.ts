import type { Coordinates } from "@/domain/geo";

/** After `denied` the system shows no further prompt, so only its settings can grant the permission. */
export type LocationPermission = "granted" | "requestable" | "denied";

export interface LocationProvider {
  /** Never shows a prompt. */
  getPermission: () => Promise<LocationPermission>;
  requestPermission: () => Promise<LocationPermission>;
  /** Needs the permission. Resolves to null if location services are switched off. */
  getPosition: () => Promise<Coordinates | null>;
}
