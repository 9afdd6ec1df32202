import type { LocationProvider } from "./LocationProvider";

export const expoLocationProvider: LocationProvider = {};
