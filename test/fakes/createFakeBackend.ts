import { ActionError, type ErrorReason } from "@/domain/ActionError";
import type { CollectionName, Documents } from "@/domain/collections";
import type { Backend, Observer, QuerySpec } from "@/services/backend/Backend";

type Fields = Record<string, unknown>;

function matchesFilter(fields: Fields, [fieldName, operator, operand]: [string, string, unknown]) {
  const value = fields[fieldName];
  switch (operator) {
    case "==":
      return value === operand;
    case "in":
      return (operand as unknown[]).includes(value);
    case "array-contains":
      return (value as unknown[]).includes(operand);
    default: {
      const sign = Math.sign(Number(value) - Number(operand));
      return value !== null && operator.includes("<=>".charAt(sign + 1));
    }
  }
}

function compareValues(left: unknown, right: unknown) {
  return typeof left === "string" ? left.localeCompare(right as string) : Number(left) - Number(right);
}

/** An in-memory `Backend` for screen tests. It enforces no rules; the end-to-end tests cover the real one. */
export function createFakeBackend() {
  const documentsByPath = new Map<string, Fields>();
  const readFaults = new Map<CollectionName, ErrorReason | "pending">();
  const callMocks = new Map<string, jest.Mock>();
  const dataListeners = new Set<() => void>();
  const userIdListeners = new Set<(userId: string | null) => void>();
  const connectionListeners = new Set<(isConnected: boolean) => void>();
  let currentUserId: string | null = null;

  function setUserId(userId: string | null) {
    currentUserId = userId;
    userIdListeners.forEach((listener) => listener(userId));
  }

  function writeDocument(path: string, fields: object | null) {
    if (fields === null) {
      documentsByPath.delete(path);
    } else {
      documentsByPath.set(path, { ...documentsByPath.get(path), ...fields });
    }
    [...dataListeners].forEach((listener) => listener());
  }

  function runQuery<Name extends CollectionName>({ collection, filters, orderBy, limit }: QuerySpec<Name>) {
    const documents = [...documentsByPath]
      .filter(([path]) => path.startsWith(`${collection}/`))
      .map(([, fields]) => fields)
      .filter((fields) => filters.every((filter) => matchesFilter(fields, filter)));
    if (orderBy) {
      const [fieldName, direction] = orderBy;
      documents.sort(
        (left, right) => compareValues(left[fieldName], right[fieldName]) * (direction === "asc" ? 1 : -1),
      );
    }
    return documents.slice(0, limit) as Documents[Name][];
  }

  function subscribeToData<Data>(collection: CollectionName, readData: () => Data, observer: Observer<Data>) {
    function emitData() {
      const fault = readFaults.get(collection);
      if (fault === undefined) {
        observer.onData(readData());
      } else if (fault !== "pending") {
        observer.onError(new ActionError(fault, `Injected read fault for collection=${collection}`));
      }
    }

    dataListeners.add(emitData);
    emitData();
    return () => dataListeners.delete(emitData);
  }

  /** Returns the mock for an action or a sign-in callable. Until a test gives it a result, calls stay pending. */
  function mockCall(name: string) {
    const callMock = callMocks.get(name) ?? jest.fn().mockReturnValue(new Promise(() => undefined));
    callMocks.set(name, callMock);
    return callMock;
  }

  const backend: Backend = {
    subscribeToUserId(onChange) {
      userIdListeners.add(onChange);
      onChange(currentUserId);
      return () => userIdListeners.delete(onChange);
    },
    signInWithToken: async (customToken) => setUserId(customToken),
    signOut: async () => setUserId(null),
    refreshRoleClaim: () => Promise.resolve(),
    subscribeToConnection(_userId, onChange) {
      connectionListeners.add(onChange);
      return () => connectionListeners.delete(onChange);
    },
    restartConnection: () => Promise.resolve(),
    async callFunction(functionName, payload) {
      const { action, input } = payload as { action?: string; input?: unknown };
      return (action === undefined ? mockCall(functionName)(payload) : mockCall(action)(input)) as unknown;
    },
    getPhotoSource: async ({ kind, photoId }) => ({
      uri: `https://photos.example.com/${kind}/${photoId}`,
      headers: {},
    }),
    subscribeToDocument: (collection, documentId, observer) =>
      subscribeToData(
        collection,
        () => (documentsByPath.get(`${collection}/${documentId}`) ?? null) as Documents[typeof collection] | null,
        observer,
      ),
    subscribeToQuery: (spec, observer) => subscribeToData(spec.collection, () => runQuery(spec), observer),
    fetchQuery: async (spec) => runQuery(spec),
    saveDocument: async (collection, documentId, fields) => writeDocument(`${collection}/${documentId}`, fields),
    deleteDocument: async (collection, documentId) => writeDocument(`${collection}/${documentId}`, null),
    createMessage: async (message) => writeDocument(`messages/${message.id}`, { ...message, sentAt: Date.now() }),
  };

  return {
    ...backend,
    setUserId,
    mockCall,
    setConnected: (isConnected: boolean) => connectionListeners.forEach((listener) => listener(isConnected)),
    /** Creates the document, or merges `fields` into it. */
    setDocument<Name extends CollectionName>(collection: Name, documentId: string, fields: Partial<Documents[Name]>) {
      writeDocument(`${collection}/${documentId}`, fields);
    },
    /** Makes later reads of `collection` fail or stay pending. Null ends the fault. */
    setReadFault(collection: CollectionName, fault: ErrorReason | "pending" | null) {
      if (fault === null) {
        readFaults.delete(collection);
      } else {
        readFaults.set(collection, fault);
      }
    },
  };
}

export type FakeBackend = ReturnType<typeof createFakeBackend>;
