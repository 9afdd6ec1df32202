import type { ActionError } from "@/domain/ActionError";
import { DAY_MS, type EpochMs } from "@/domain/time";

import type { CrashReporter } from "../adapters/CrashReporter";
import type { Observer, Unsubscribe } from "../backend/Backend";
import type { UserStorage } from "./userStorage";

const STORAGE_KEY_PREFIX = "cache/";
const MAX_STORED_AGE_MS = 30 * DAY_MS;

export type QueryResult<Data> =
  | { status: "loading" }
  | { status: "error"; error: ActionError }
  | { status: "ready"; data: Data; /** True until the server has confirmed `data`. */ isCached: boolean };

export const LOADING_RESULT = { status: "loading" } as const;

export interface QuerySource {
  /** Identifies the query: subscribers with the same key share one listener. */
  key: string;
  /** Whether results are stored on the phone. */
  isPersisted: boolean;
  startListener: (observer: Observer<unknown>) => Unsubscribe;
}

export interface QueryCache {
  subscribeToSource: (source: QuerySource, onChange: () => void) => Unsubscribe;
  getResult: (key: string) => QueryResult<unknown>;
  restartListener: (key: string) => void;
  /** Deletes the stored results that have not been refreshed for 30 days. */
  pruneStoredResults: () => Promise<void>;
}

interface StoredResult {
  data: unknown;
  storedAt: EpochMs;
}

interface CacheEntry {
  source: QuerySource;
  result: QueryResult<unknown>;
  subscribers: Set<() => void>;
  stopListener?: Unsubscribe;
}

/** Serves each query from `storage` first and from its listener after, and stores every result from the server. */
export function createQueryCache(storage: UserStorage, { reportError }: CrashReporter): QueryCache {
  const entries = new Map<string, CacheEntry>();

  function publishResult(entry: CacheEntry, result: QueryResult<unknown>): void {
    entry.result = result;
    entry.subscribers.forEach((onChange) => onChange());
  }

  async function loadStoredResult(entry: CacheEntry): Promise<void> {
    const stored = (await storage.readValue(STORAGE_KEY_PREFIX + entry.source.key)) as StoredResult | undefined;
    if (stored !== undefined && entry.result.status === "loading") {
      publishResult(entry, { status: "ready", data: stored.data, isCached: true });
    }
  }

  function startListener(entry: CacheEntry): void {
    const storageKey = STORAGE_KEY_PREFIX + entry.source.key;
    entry.stopListener?.();
    entry.stopListener = entry.source.startListener({
      onData(data) {
        publishResult(entry, { status: "ready", data, isCached: false });
        if (entry.source.isPersisted) {
          storage.writeValue(storageKey, { data, storedAt: Date.now() } satisfies StoredResult).catch(reportError);
        }
      },
      onError(error) {
        publishResult(entry, { status: "error", error });
        if (error.reason === "permissionDenied") {
          storage.removeValue(storageKey).catch(reportError);
        } else {
          reportError(error);
        }
      },
    });
  }

  return {
    subscribeToSource(source, onChange) {
      const entry: CacheEntry = entries.get(source.key) ?? { source, result: LOADING_RESULT, subscribers: new Set() };
      entries.set(source.key, entry);
      entry.subscribers.add(onChange);
      // A Firestore listener ends with its error, and access may have been granted since.
      if (entry.subscribers.size === 1 || entry.result.status === "error") {
        loadStoredResult(entry).catch(reportError);
        startListener(entry);
      }

      return () => {
        entry.subscribers.delete(onChange);
        if (entry.subscribers.size === 0) {
          entry.stopListener?.();
          entries.delete(source.key);
        }
      };
    },

    getResult: (key) => entries.get(key)?.result ?? LOADING_RESULT,

    restartListener(key) {
      const entry = entries.get(key);
      if (entry?.result.status === "error") {
        publishResult(entry, LOADING_RESULT);
      }
      if (entry !== undefined) {
        startListener(entry);
      }
    },

    async pruneStoredResults() {
      const cacheKeys = (await storage.listKeys()).filter((key) => key.startsWith(STORAGE_KEY_PREFIX));
      for (const key of cacheKeys) {
        const stored = (await storage.readValue(key)) as StoredResult | undefined;
        if (stored !== undefined && Date.now() - stored.storedAt > MAX_STORED_AGE_MS) {
          await storage.removeValue(key);
        }
      }
    },
  };
}
