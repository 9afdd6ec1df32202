import { getDailyCount } from "./dailyCounter";
import type { QuotaName, TierLimits } from "./limits";
import type { Tier } from "./models/plan";
import type { DailyCounter, Usage } from "./models/usage";
import { DAY_MS, type EpochMs } from "./time";

const ROLLING_WEEK_MS = 7 * DAY_MS;

export interface Quota {
  name: QuotaName;
  tier: Tier;
  /** Null is unlimited, here and in `remainingCount`. */
  limit: number | null;
  usedCount: number;
  remainingCount: number | null;
  /** When a use next frees up. Null if nothing is used, or if time frees nothing. */
  resetsAt: EpochMs | null;
}

type Consumption = Pick<Quota, "usedCount" | "resetsAt">;

export function isInRollingWeek(timeMs: EpochMs, nowMs: EpochMs): boolean {
  return nowMs < timeMs + ROLLING_WEEK_MS;
}

function getDailyConsumption(counter: DailyCounter | null, nowMs: EpochMs): Consumption {
  const usedCount = getDailyCount(counter, nowMs);
  return { usedCount, resetsAt: counter !== null && usedCount > 0 ? counter.resetsAt : null };
}

function getWeeklyConsumption(useTimes: EpochMs[], limit: number | null, nowMs: EpochMs): Consumption {
  const countedTimes = useTimes.filter((timeMs) => isInRollingWeek(timeMs, nowMs)).sort((left, right) => left - right);
  // After a downgrade the count can exceed the limit, and the excess must expire before a use frees up.
  const excessCount = limit === null ? 0 : Math.max(0, countedTimes.length - limit);
  const nextExpiringTime = countedTimes[excessCount];
  return {
    usedCount: countedTimes.length,
    resetsAt: nextExpiringTime === undefined ? null : nextExpiringTime + ROLLING_WEEK_MS,
  };
}

function getConsumption(name: QuotaName, usage: Usage, limit: number | null, nowMs: EpochMs): Consumption {
  switch (name) {
    case "matches":
      return getDailyConsumption(usage.matches, nowMs);
    case "openers": {
      const { usedCount, resetsAt } = getDailyConsumption(usage.openers, nowMs);
      const reservedCount = usage.openerReservations.filter(({ expiresAt }) => nowMs < expiresAt).length;
      return { usedCount: usedCount + reservedCount, resetsAt };
    }
    case "requests":
      return getWeeklyConsumption(usage.requestSentTimes, limit, nowMs);
    case "plannedDates": {
      const acceptedTimes = usage.plannedDates.map(({ acceptedAt }) => acceptedAt);
      return getWeeklyConsumption(acceptedTimes, limit, nowMs);
    }
    case "visualRefs":
      return { usedCount: usage.visualRefCount, resetsAt: null };
  }
}

/** The server enforces the result and the app displays it, so the two always agree. */
export function calculateQuota(name: QuotaName, usage: Usage, limits: TierLimits, nowMs: EpochMs): Quota {
  const limit = limits.quotas[name];
  const { usedCount, resetsAt } = getConsumption(name, usage, limit, nowMs);
  const remainingCount = limit === null ? null : Math.max(0, limit - usedCount);
  return { name, tier: limits.tier, limit, usedCount, remainingCount, resetsAt };
}

/** Returns when the daily quota and the spacing next allow a match, or null if they allow one at `nowMs`. */
export function getNextMatchAt(usage: Usage, limits: TierLimits, nowMs: EpochMs): EpochMs | null {
  const { remainingCount, resetsAt } = calculateQuota("matches", usage, limits, nowMs);
  const quotaAvailableAt = remainingCount === 0 && resetsAt !== null ? resetsAt : nowMs;
  const spacingEndsAt = usage.lastMatchAt === null ? nowMs : usage.lastMatchAt + limits.matchSpacingMs;
  const nextMatchAt = Math.max(quotaAvailableAt, spacingEndsAt);
  return nextMatchAt > nowMs ? nextMatchAt : null;
}
