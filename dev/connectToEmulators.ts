import { connectAuthEmulator, type Persistence } from "firebase/auth";
import { connectFirestoreEmulator, memoryEagerGarbageCollector, memoryLocalCache } from "firebase/firestore";
import { connectFunctionsEmulator } from "firebase/functions";

import type { Backend } from "@/services/backend/Backend";
import { createFirebaseBackend } from "@/services/backend/createFirebaseBackend";
import { initializeFirebase } from "@/services/backend/initializeFirebase";

import { DEV_PROJECT_ID, EMULATOR_PORTS, getFunctionsUrl } from "./emulators";
import { recheckMissingDocuments } from "./recheckMissingDocuments";

export function connectToEmulators(host: string, persistence: Persistence): Backend {
  const options = { projectId: DEV_PROJECT_ID, apiKey: "emulator" };
  // A restarted listener must not inherit the cached absence of its document.
  const localCache = memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() });
  const clients = initializeFirebase(options, getFunctionsUrl(host), persistence, { localCache });
  connectAuthEmulator(clients.auth, `http://${host}:${EMULATOR_PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, EMULATOR_PORTS.firestore);
  connectFunctionsEmulator(clients.functions, host, EMULATOR_PORTS.functions);
  return recheckMissingDocuments(createFirebaseBackend(clients));
}
