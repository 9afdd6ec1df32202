import { type FirebaseOptions, initializeApp } from "firebase/app";
import { initializeAuth, type Persistence } from "firebase/auth";
import { type FirestoreSettings, initializeFirestore } from "firebase/firestore";
import { getFunctions } from "firebase/functions";

import type { FirebaseClients } from "./createFirebaseBackend";

export function initializeFirebase(
  options: FirebaseOptions,
  functionsUrl: string,
  persistence: Persistence,
  firestoreSettings: FirestoreSettings = {},
): FirebaseClients {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: initializeFirestore(app, firestoreSettings),
    functions: getFunctions(app, functionsUrl),
    functionsUrl,
  };
}
