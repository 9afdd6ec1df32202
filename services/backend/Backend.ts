import type { ActionError } from "@/domain/ActionError";
import type { CollectionName, Documents } from "@/domain/collections";
import type { Message } from "@/domain/models/conversation";
import type { PhotoLocator } from "@/domain/models/photoKind";
import type { Role } from "@/domain/models/user";

export type Unsubscribe = () => void;

type FieldName<Name extends CollectionName> = keyof Documents[Name] & string;

type FilterOperator = "==" | "<" | "<=" | ">" | ">=" | "in" | "array-contains";

/** A Firestore query as plain data, which doubles as its cache key. `limit` is required: no listener is unbounded. */
export interface QuerySpec<Name extends CollectionName> {
  collection: Name;
  filters: [FieldName<Name>, FilterOperator, unknown][];
  orderBy?: [FieldName<Name>, "asc" | "desc"];
  limit: number;
}

export interface Observer<Data> {
  /** Called only while in sync with the server. The data can include this client's unacknowledged writes. */
  onData: (data: Data) => void;
  onError: (error: ActionError) => void;
}

export interface PhotoSource {
  uri: string;
  headers: Record<string, string>;
}

type ClientWritableName = "menuItems" | "messages" | "notifications" | "readMarkers";

/** All of the app's network I/O. Every method that returns a promise rejects with an `ActionError`. */
export interface Backend {
  subscribeToUserId: (onChange: (userId: string | null) => void) => Unsubscribe;
  signInWithToken: (customToken: string) => Promise<void>;
  signOut: () => Promise<void>;
  /** Fetches a new ID token if the current one does not carry `role`. */
  refreshRoleClaim: (role: Role) => Promise<void>;
  /** Reports whether the listeners of the signed-in `userId` are in sync with the server. */
  subscribeToConnection: (userId: string, onChange: (isConnected: boolean) => void) => Unsubscribe;
  /** Reconnects now. In React Native, Firestore does not observe the network and would wait out its backoff. */
  restartConnection: () => Promise<void>;

  callFunction: (functionName: string, payload: unknown, timeoutMs: number) => Promise<unknown>;
  getPhotoSource: (locator: PhotoLocator) => Promise<PhotoSource>;
  subscribeToDocument: <Name extends CollectionName>(
    collection: Name,
    documentId: string,
    observer: Observer<Documents[Name] | null>,
  ) => Unsubscribe;
  subscribeToQuery: <Name extends CollectionName>(
    spec: QuerySpec<Name>,
    observer: Observer<Documents[Name][]>,
  ) => Unsubscribe;
  /** Reads from the server, never from a cache. */
  fetchQuery: <Name extends CollectionName>(spec: QuerySpec<Name>) => Promise<Documents[Name][]>;
  /** Creates the document, or merges `fields` into it. Stays pending while offline. */
  saveDocument: <Name extends ClientWritableName>(
    collection: Name,
    documentId: string,
    fields: Partial<Documents[Name]>,
  ) => Promise<void>;
  deleteDocument: (collection: ClientWritableName, documentId: string) => Promise<void>;
  /** Writes `message` with the server's time as `sentAt`. Stays pending while offline. */
  createMessage: (message: Omit<Message, "sentAt">) => Promise<void>;
}
