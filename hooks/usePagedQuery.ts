import { useState } from "react";

import type { CollectionName, Documents } from "@/domain/collections";
import type { QuerySpec } from "@/services/backend/Backend";

import type { QueryState } from "./useCachedSource";
import { useQuery } from "./useQuery";

export type PagedQueryState<Item> = QueryState<Item[]> & { hasNextPage: boolean; loadNextPage: () => void };

interface Paging<Item> {
  specKey: string;
  pageCount: number;
  /** The items of the earlier pages, shown while the longer query loads. */
  previousItems: Item[];
}

/** Like `useQuery`, with `spec.limit` as the page size. All loaded pages stay live; only the first is stored. */
export function usePagedQuery<Name extends CollectionName>(
  spec: QuerySpec<Name> | null,
): PagedQueryState<Documents[Name]> {
  const specKey = JSON.stringify(spec);
  const [lastPaging, setPaging] = useState<Paging<Documents[Name]> | null>(null);
  const paging = lastPaging?.specKey === specKey ? lastPaging : null;
  const pageCount = paging?.pageCount ?? 1;
  const limit = (spec?.limit ?? 0) * pageCount;

  const query = useQuery(spec === null ? null : { ...spec, limit }, { isPersisted: pageCount === 1 });
  const hasNextPage = query.status === "ready" && query.data.length === limit;

  function loadNextPage(): void {
    if (hasNextPage) {
      setPaging({ specKey, pageCount: pageCount + 1, previousItems: query.data });
    }
  }

  const isDenied = query.status === "error" && query.error.reason === "permissionDenied";
  if (paging !== null && query.status !== "ready" && !isDenied) {
    const { retryQuery } = query;
    return { status: "ready", data: paging.previousItems, isCached: true, retryQuery, hasNextPage: true, loadNextPage };
  }
  return { ...query, hasNextPage, loadNextPage };
}
