import type { ReactNode } from "react";

import type { QueryState } from "@/hooks/useCachedSource";

import { ErrorState } from "./ErrorState";
import { ListSkeleton } from "./ListSkeleton";

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  /** In the shape of the content. Defaults to list rows. */
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows the loading and error states of `query`, and `children` once it is ready. */
export function QueryView<Data>({ query, skeleton = <ListSkeleton />, children }: QueryViewProps<Data>): ReactNode {
  switch (query.status) {
    case "loading":
      return skeleton;
    case "error":
      return <ErrorState error={query.error} onRetry={query.retryQuery} />;
    case "ready":
      return children(query.data);
  }
}
