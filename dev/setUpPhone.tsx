import Constants from "expo-constants";
import { getReactNativePersistence } from "firebase/auth";
import type { ReactElement } from "react";

import { phoneAdapters } from "@/app/phoneAdapters";
import { secureSessionStorage } from "@/services/adapters/secureSessionStorage";

import { connectToEmulators } from "./connectToEmulators";
import { createDevAdapters } from "./createDevAdapters";
import { LOOPBACK_HOST } from "./emulators";
import { AppWithDevPanel } from "./panel/AppWithDevPanel";

/** Uses the phone's real features, and the emulators on the computer that serves the bundle. */
export function setUpPhone(): ReactElement {
  const host = Constants.expoConfig?.hostUri?.split(":")[0] ?? LOOPBACK_HOST;
  const backend = connectToEmulators(host, getReactNativePersistence(secureSessionStorage));
  return <AppWithDevPanel adapters={createDevAdapters(backend, phoneAdapters)} />;
}
