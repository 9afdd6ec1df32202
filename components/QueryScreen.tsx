import type { ReactElement, ReactNode } from "react";

import type { QueryState } from "@/hooks/useCachedSource";

import { PageSkeleton } from "./PageSkeleton";
import { QueryView } from "./QueryView";
import { Screen } from "./Screen";

interface QueryScreenProps<Data> {
  title: string;
  query: QueryState<Data>;
  skeleton?: ReactNode;
  /** Renders a `Screen` of its own. */
  children: (data: Data) => ReactElement;
}

/** For a screen whose footer or state depends on its data: shows the loading and error states under `title`. */
export function QueryScreen<Data>({
  title,
  query,
  skeleton = <PageSkeleton />,
  children,
}: QueryScreenProps<Data>): ReactElement {
  if (query.status === "ready") {
    return children(query.data);
  }
  return (
    <Screen title={title}>
      <QueryView query={query} skeleton={skeleton}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
