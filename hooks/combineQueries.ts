import type { QueryState } from "./useCachedSource";

/** Combines queries into one: `error` if any failed, else `loading` if any is loading, else the data of each by key. */
export function combineQueries<Data extends object>(queries: {
  [Key in keyof Data]: QueryState<Data[Key]>;
}): QueryState<Data> {
  const entries = Object.entries<QueryState<unknown>>(queries);
  const retryQuery = (): void => entries.forEach(([, query]) => query.retryQuery());

  const data: Record<string, unknown> = {};
  let isLoading = false;
  let isCached = false;
  for (const [key, query] of entries) {
    if (query.status === "error") {
      return { status: "error", error: query.error, retryQuery };
    }
    if (query.status === "loading") {
      isLoading = true;
    } else {
      data[key] = query.data;
      isCached ||= query.isCached;
    }
  }
  return isLoading ? { status: "loading", retryQuery } : { status: "ready", data: data as Data, isCached, retryQuery };
}
