import type { ReactElement, ReactNode } from "react";

import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import type { QueryState } from "@/hooks/useCachedSource";

interface QueryScreenProps<Data> {
  title: string;
  query: QueryState<Data>;
  skeleton?: ReactNode;
  /** Renders its own `Screen`, whose header and footer depend on the data. */
  children: (data: Data) => ReactElement;
}

/** Shows the loading and error states of `query` on a screen of their own. */
export function QueryScreen<Data>({ title, query, skeleton, children }: QueryScreenProps<Data>): ReactElement {
  if (query.status === "ready") {
    return children(query.data);
  }
  return (
    <Screen title={title}>
      <QueryView query={query} skeleton={skeleton}>
        {children}
      </QueryView>
    </Screen>
  );
}
