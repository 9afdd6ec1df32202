import Constants from "expo-constants";
import { getReactNativePersistence } from "firebase/auth";

import { phoneAdapters } from "@/app/phoneAdapters";
import { secureSessionStorage } from "@/services/adapters/secureSessionStorage";

import { connectToEmulators } from "./connectToEmulators";
import { createDevAdapters, type DevSetup } from "./createDevAdapters";
import { LOOPBACK_HOST } from "./emulators";

/** Uses the phone's real features, and the emulators on the computer that serves the bundle. */
export function setUpPhone(): DevSetup {
  const host = Constants.expoConfig?.hostUri?.split(":")[0] ?? LOOPBACK_HOST;
  const backend = connectToEmulators(host, getReactNativePersistence(secureSessionStorage));
  return { adapters: createDevAdapters(backend, phoneAdapters), isPanelEnabled: true };
}
