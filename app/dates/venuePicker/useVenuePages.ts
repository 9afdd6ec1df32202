import { useState } from "react";

import type { ActionError } from "@/domain/ActionError";
import type { ActionInput } from "@/domain/actions";
import type { VenueAvailability } from "@/domain/actions/bookingActions";
import { useActionQuery } from "@/hooks/useActionQuery";
import type { PagedQueryState } from "@/hooks/usePagedQuery";

export type VenuePages = PagedQueryState<VenueAvailability> & { isLoadingPage: boolean; pageError: ActionError | null };

interface Paging {
  cursor: string | null;
  previousVenues: VenueAvailability[];
}

const FIRST_PAGE: Paging = { cursor: null, previousVenues: [] };

/** Accumulates the pages of `listAvailableSlots`. `search` may become null, but must not change otherwise. */
export function useVenuePages(search: Omit<ActionInput<"listAvailableSlots">, "cursor"> | null): VenuePages {
  const [{ cursor, previousVenues }, setPaging] = useState(FIRST_PAGE);
  const page = useActionQuery("listAvailableSlots", search && { ...search, cursor });

  function retryQuery(): void {
    setPaging(FIRST_PAGE);
    page.retryQuery();
  }

  if (page.status !== "ready") {
    const controls = {
      retryQuery,
      hasNextPage: true,
      loadNextPage: page.retryQuery,
      isLoadingPage: page.status === "loading",
      pageError: page.status === "error" ? page.error : null,
    };
    return previousVenues.length === 0
      ? { ...page, ...controls }
      : { status: "ready", data: previousVenues, isCached: false, ...controls };
  }

  const { venues, nextCursor } = page.data;
  const data = [...previousVenues, ...venues];
  const hasNextPage = nextCursor !== null;
  const loadNextPage = (): void => setPaging({ cursor: nextCursor, previousVenues: data });

  // The server's read budget can end a page before it has found a venue.
  if (hasNextPage && venues.length === 0) {
    loadNextPage();
  }
  return { ...page, data, retryQuery, hasNextPage, loadNextPage, isLoadingPage: false, pageError: null };
}
