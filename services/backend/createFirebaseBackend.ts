import { type Auth, onAuthStateChanged, signInWithCustomToken, signOut, type User } from "firebase/auth";
import {
  collection,
  deleteDoc,
  disableNetwork,
  doc,
  type DocumentSnapshot,
  enableNetwork,
  type Firestore,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  type Query,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  where,
} from "firebase/firestore";
import { type Functions, httpsCallable } from "firebase/functions";

import { ActionError } from "@/domain/ActionError";
import type { CollectionName, Documents } from "@/domain/collections";

import type { Backend, QuerySpec } from "./Backend";
import { convertToActionError } from "./convertToActionError";

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  /** The URL below which HTTP functions are served, with no trailing slash. */
  functionsUrl: string;
}

// Offline, a listener emits an empty `fromCache` snapshot, which is ignored. Without metadata changes it would not
// emit again when the server confirms a result.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

function throwActionError(error: unknown): never {
  throw convertToActionError(error);
}

/** Converts Firestore timestamps to `EpochMs`, so that every document can be cached as JSON. */
function parseDocument(snapshot: DocumentSnapshot): unknown {
  const fields = Object.entries<unknown>(snapshot.data({ serverTimestamps: "estimate" }) ?? {});
  const entries = fields.map(([name, value]) => [name, value instanceof Timestamp ? value.toMillis() : value]);
  return Object.fromEntries(entries);
}

export function createFirebaseBackend({ auth, firestore, functions, functionsUrl }: FirebaseClients): Backend {
  function getCurrentUser(): User {
    if (auth.currentUser === null) {
      throw new ActionError("unauthenticated", "auth.currentUser is null");
    }
    return auth.currentUser;
  }

  function buildQuery<Name extends CollectionName>(spec: QuerySpec<Name>): Query {
    return query(
      collection(firestore, spec.collection),
      ...spec.filters.map((filter) => where(...filter)),
      ...(spec.orderBy ? [orderBy(...spec.orderBy)] : []),
      limit(spec.limit),
    );
  }

  return {
    subscribeToUserId: (onChange) => onAuthStateChanged(auth, (user) => onChange(user?.uid ?? null)),

    async signInWithToken(customToken) {
      await signInWithCustomToken(auth, customToken).catch(throwActionError);
    },

    signOut: () => signOut(auth).catch(throwActionError),

    async refreshRoleClaim(role) {
      const user = getCurrentUser();
      const { claims } = await user.getIdTokenResult().catch(throwActionError);
      if (claims.role !== role) {
        await user.getIdToken(true).catch(throwActionError);
      }
    },

    // The app already listens to this document, so the second listener costs no read. An error is a server response.
    subscribeToConnection: (userId, onChange) =>
      onSnapshot(doc(firestore, "users", userId), LISTEN_OPTIONS, {
        next: (snapshot) => onChange(!snapshot.metadata.fromCache),
        error: () => onChange(true),
      }),

    async restartConnection() {
      await disableNetwork(firestore).catch(throwActionError);
      await enableNetwork(firestore).catch(throwActionError);
    },

    async callFunction(functionName, payload, timeoutMs) {
      const callable = httpsCallable(functions, functionName, { timeout: timeoutMs });
      const { data } = await callable(payload).catch(throwActionError);
      return data;
    },

    async getPhotoSource({ kind, parentId, photoId }) {
      const idToken = await getCurrentUser().getIdToken().catch(throwActionError);
      return {
        uri: `${functionsUrl}/getPhoto?kind=${kind}&parentId=${parentId}&photoId=${photoId}`,
        headers: { Authorization: `Bearer ${idToken}` },
      };
    },

    subscribeToDocument: (collectionName, documentId, { onData, onError }) =>
      onSnapshot(doc(firestore, collectionName, documentId), LISTEN_OPTIONS, {
        next(snapshot) {
          if (!snapshot.metadata.fromCache) {
            onData(snapshot.exists() ? (parseDocument(snapshot) as Documents[typeof collectionName]) : null);
          }
        },
        error: (error) => onError(convertToActionError(error)),
      }),

    subscribeToQuery: (spec, { onData, onError }) =>
      onSnapshot(buildQuery(spec), LISTEN_OPTIONS, {
        next(snapshot) {
          if (!snapshot.metadata.fromCache) {
            onData(snapshot.docs.map(parseDocument) as Documents[typeof spec.collection][]);
          }
        },
        error: (error) => onError(convertToActionError(error)),
      }),

    async fetchQuery(spec) {
      const snapshot = await getDocsFromServer(buildQuery(spec)).catch(throwActionError);
      return snapshot.docs.map(parseDocument) as Documents[typeof spec.collection][];
    },

    saveDocument: (collectionName, documentId, fields) =>
      setDoc(doc(firestore, collectionName, documentId), { ...fields }, { merge: true }).catch(throwActionError),

    deleteDocument: (collectionName, documentId) =>
      deleteDoc(doc(firestore, collectionName, documentId)).catch(throwActionError),

    createMessage: (message) =>
      setDoc(doc(firestore, "messages", message.id), { ...message, sentAt: serverTimestamp() }).catch(throwActionError),
  };
}
