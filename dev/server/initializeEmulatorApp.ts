import { randomUUID } from "node:crypto";

import { type App, initializeApp } from "firebase-admin/app";

import { EMULATOR_PORTS, LOOPBACK_HOST } from "../emulators";

/** Creates an Admin SDK app that can reach only the local emulators. */
export function initializeEmulatorApp(projectId: string): App {
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`;
  // Without this, the Admin SDK probes for a cloud metadata server.
  process.env.METADATA_SERVER_DETECTION = "none";
  return initializeApp({ projectId }, randomUUID());
}
