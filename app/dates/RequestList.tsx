import type { ReactElement } from "react";

import { InvitationIllustration } from "@/components/illustrations/InvitationIllustration";
import { QueryList } from "@/components/QueryList";
import { Section } from "@/components/Section";
import { useSession } from "@/contexts/SessionContext";
import type { DateRequest } from "@/domain/models/dateRequest";
import { getQueryData } from "@/hooks/getQueryData";
import { type PagedQueryState, usePagedQuery } from "@/hooks/usePagedQuery";
import { buildEndedRequestsQuery } from "@/services/queries/dateQueries";

import { DatesEmptyState } from "./DatesEmptyState";
import { RequestCard } from "./RequestCard";
import { useLiveRequests } from "./useLiveRequests";

/** The requests that have no date: all pages of the live ones, then the ended ones. */
function useListedRequests(): PagedQueryState<DateRequest> {
  const { userId } = useSession();
  const liveQuery = useLiveRequests();
  const endedQuery = usePagedQuery(liveQuery.hasNextPage ? null : buildEndedRequestsQuery(userId));
  if (liveQuery.status !== "ready") {
    return liveQuery;
  }
  return {
    ...liveQuery,
    data: [...liveQuery.data.filter(({ dateId }) => dateId === null), ...(getQueryData(endedQuery) ?? [])],
    loadNextPage: liveQuery.hasNextPage ? liveQuery.loadNextPage : endedQuery.loadNextPage,
  };
}

export function RequestList(): ReactElement {
  const query = useListedRequests();
  const firstEndedRequest = getQueryData(query)?.find(({ isLive }) => !isLive);

  function renderRequest(request: DateRequest): ReactElement {
    const card = <RequestCard request={request} />;
    return request === firstEndedRequest ? <Section title="Earlier">{card}</Section> : card;
  }

  return (
    <QueryList
      query={query}
      // While a request ends, the two listeners can both hold it.
      getItemKey={({ id, isLive }) => `${id}-${String(isLive)}`}
      renderItem={renderRequest}
      emptyState={
        <DatesEmptyState
          illustration={<InvitationIllustration />}
          title="No open requests"
          message="When you ask someone out, or someone asks you, it waits here."
        />
      }
    />
  );
}
