import type { Match } from "@/domain/models/match";
import type { ProfileSummary } from "@/domain/models/profile";
import type { QueryState } from "@/hooks/useCachedSource";
import { useDocument } from "@/hooks/useDocument";

/** The data is null after a block, a suspension or a deletion request, which the member must not tell apart. */
export function useCandidateSummary(match: Match): QueryState<ProfileSummary | null> {
  const query = useDocument("profileSummaries", match.userB);
  const isDenied = query.status === "error" && query.error.reason === "permissionDenied";
  return isDenied ? { status: "ready", data: null, isCached: false, retryQuery: query.retryQuery } : query;
}
