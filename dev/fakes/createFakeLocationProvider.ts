import type { LocationProvider } from "@/services/adapters/LocationProvider";

export function createFakeLocationProvider(): LocationProvider {
  return {};
}
