import { type FirebaseOptions, initializeApp } from "firebase/app";
import { initializeAuth, type Persistence } from "firebase/auth";
import { getFirestore } from "firebase/firestore";
import { getFunctions } from "firebase/functions";

import type { FirebaseClients } from "./createFirebaseBackend";

export function initializeFirebase(
  options: FirebaseOptions,
  functionsUrl: string,
  persistence: Persistence,
): FirebaseClients {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, functionsUrl),
    functionsUrl,
  };
}
