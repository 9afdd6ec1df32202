import type { QueryState } from "./useCachedSource";

/** Returns null unless `query` is ready. For secondary data that a screen can be shown without. */
export function getQueryData<Data>(query: QueryState<Data>): Data | null {
  return query.status === "ready" ? query.data : null;
}
