import { useMemo } from "react";

import { useAdapters } from "@/contexts/AdaptersContext";
import type { CollectionName, Documents } from "@/domain/collections";
import type { QuerySpec } from "@/services/backend/Backend";
import type { QuerySource } from "@/services/storage/createQueryCache";

import { type QueryState, useCachedSource } from "./useCachedSource";

/** Subscribes to a query. `spec` is compared by value, so it needs no memoization. A null `spec` stays `loading`. */
export function useQuery<Name extends CollectionName>(
  spec: QuerySpec<Name> | null,
  { isPersisted = true }: { isPersisted?: boolean } = {},
): QueryState<Documents[Name][]> {
  const { backend } = useAdapters();
  const key = spec === null ? null : JSON.stringify(spec);

  const source = useMemo((): QuerySource | null => {
    if (key === null) {
      return null;
    }
    return {
      key,
      isPersisted,
      startListener: (observer) => backend.subscribeToQuery(JSON.parse(key) as QuerySpec<Name>, observer),
    };
  }, [backend, isPersisted, key]);

  return useCachedSource(source);
}
