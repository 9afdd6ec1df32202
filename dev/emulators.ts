import { emulators } from "../firebase.dev.json";

/** The `demo-` prefix keeps the emulators from contacting a real Firebase project. */
export const DEV_PROJECT_ID = "demo-candlelit";

export const LOOPBACK_HOST = "127.0.0.1";

export const EMULATOR_PORTS = {
  auth: emulators.auth.port,
  firestore: emulators.firestore.port,
  functions: emulators.functions.port,
};

export const PREVIEW_PORT = 8081;

export function getFunctionsUrl(host: string): string {
  return `http://${host}:${EMULATOR_PORTS.functions}/${DEV_PROJECT_ID}/us-central1`;
}
