import { useCallback, useMemo, useSyncExternalStore } from "react";

import { useIsOnline } from "@/contexts/ConnectivityContext";
import { useSession } from "@/contexts/SessionContext";
import { ActionError } from "@/domain/ActionError";
import { DEFAULT_TIMEOUT_MS } from "@/domain/actions/actionDefinition";
import { LOADING_RESULT, type QueryResult, type QuerySource } from "@/services/storage/createQueryCache";

import { useTimeout } from "./useTimeout";

export type QueryState<Data> = QueryResult<Data> & { retryQuery: () => void };

// Offline, only the read from the phone's storage can still deliver a result.
const OFFLINE_TIMEOUT_MS = 1000;

/** The state behind `useDocument` and `useQuery`. A null `source` stays `loading`. */
export function useCachedSource<Data>(source: QuerySource | null): QueryState<Data> {
  const { queryCache } = useSession();
  const isOnline = useIsOnline();

  const subscribe = useCallback(
    (onChange: () => void) => (source === null ? () => undefined : queryCache.subscribeToSource(source, onChange)),
    [queryCache, source],
  );
  const result = useSyncExternalStore(subscribe, () =>
    source === null ? LOADING_RESULT : queryCache.getResult(source.key),
  ) as QueryResult<Data>;

  // A listener that cannot reach the server reports no error, so a timeout ends the loading state.
  const isWaiting = source !== null && result.status === "loading";
  const { hasTimedOut, restartTimeout } = useTimeout(
    isWaiting ? source.key : null,
    isOnline ? DEFAULT_TIMEOUT_MS : OFFLINE_TIMEOUT_MS,
  );

  return useMemo(() => {
    function retryQuery(): void {
      restartTimeout();
      if (source !== null) {
        queryCache.restartListener(source.key);
      }
    }

    if (hasTimedOut) {
      const error = new ActionError(isOnline ? "timeout" : "offline", "The query has no stored or server result");
      return { status: "error", error, retryQuery };
    }
    return { ...result, retryQuery };
  }, [hasTimedOut, isOnline, queryCache, restartTimeout, result, source]);
}
