import { useSession } from "@/contexts/SessionContext";
import { type Match, MATCH_LIFETIME_MS } from "@/domain/models/match";
import type { EpochMs } from "@/domain/time";
import { type PagedQueryState, usePagedQuery } from "@/hooks/usePagedQuery";
import { buildUnansweredMatchesQuery } from "@/services/queries/matchQueries";

/** The member's unanswered matches that have not expired at `nowMs`, newest first. */
export function useUnansweredMatches(nowMs: EpochMs): PagedQueryState<Match> {
  const query = usePagedQuery(buildUnansweredMatchesQuery(useSession().userId));
  if (query.status !== "ready") {
    return query;
  }
  const matches = query.data.filter(({ deliveredAt }) => nowMs < deliveredAt + MATCH_LIFETIME_MS);
  // Every match after an expired one has expired too.
  return { ...query, data: matches, hasNextPage: query.hasNextPage && matches.length === query.data.length };
}
