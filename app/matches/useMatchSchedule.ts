import { useSession } from "@/contexts/SessionContext";
import { getEffectiveTier, getTierLimits } from "@/domain/limits";
import { getNextMatchAt } from "@/domain/quota";
import type { EpochMs } from "@/domain/time";
import { combineQueries } from "@/hooks/combineQueries";
import type { QueryState } from "@/hooks/useCachedSource";
import { useDocument } from "@/hooks/useDocument";
import { useOwnProfile } from "@/hooks/useOwnProfile";
import { useRequiredDocument } from "@/hooks/useRequiredDocument";

export interface MatchSchedule {
  timeZone: string;
  isPaused: boolean;
  /** Null if a match is due. */
  nextMatchAt: EpochMs | null;
}

/** Calculates the time of the next match from stored documents, so that the countdown works offline. */
export function useMatchSchedule(nowMs: EpochMs): QueryState<MatchSchedule> {
  const { userId } = useSession();
  const query = combineQueries({
    profile: useOwnProfile(),
    usage: useRequiredDocument("usage", userId),
    plan: useDocument("plans", userId),
  });
  if (query.status !== "ready") {
    return query;
  }

  const { profile, usage, plan } = query.data;
  const nextMatchAt = getNextMatchAt(usage, getTierLimits(getEffectiveTier(plan, nowMs), null), nowMs);
  return { ...query, data: { timeZone: profile.timeZone, isPaused: profile.paused, nextMatchAt } };
}
