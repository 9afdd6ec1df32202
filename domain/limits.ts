import type { Plan, Tier } from "./models/plan";
import { type EpochMs, HOUR_MS } from "./time";

export type QuotaName = "matches" | "openers" | "requests" | "plannedDates" | "visualRefs";

export type ModelTier = "standard" | "advanced";

export interface TierLimits {
  tier: Tier;
  /** Matches and openers a day, requests and planned dates in 7 days, visual references in total. Null is unlimited. */
  quotas: Record<QuotaName, number | null>;
  matchSpacingMs: number;
  modelTier: ModelTier;
}

interface WeeklyLimits {
  requests?: number;
  plannedDates?: number;
}

/** `config/weeklyLimits`: the operator's overrides of the Free and Pro weekly limits. */
export interface WeeklyLimitsConfig {
  free?: WeeklyLimits;
  pro?: WeeklyLimits;
}

export const WEEKLY_LIMITS_DOCUMENT_ID = "weeklyLimits";

const DEFAULT_LIMITS: Record<Tier, TierLimits> = {
  free: {
    tier: "free",
    quotas: { matches: 1, openers: 3, requests: 3, plannedDates: 1, visualRefs: 1 },
    matchSpacingMs: 0,
    modelTier: "standard",
  },
  plus: {
    tier: "plus",
    quotas: { matches: 3, openers: 5, requests: 7, plannedDates: 4, visualRefs: 3 },
    matchSpacingMs: 8 * HOUR_MS,
    modelTier: "standard",
  },
  pro: {
    tier: "pro",
    quotas: { matches: 6, openers: null, requests: 14, plannedDates: 7, visualRefs: null },
    matchSpacingMs: 4 * HOUR_MS,
    modelTier: "advanced",
  },
};

export const NEXT_TIER: Record<Tier, Tier | null> = { free: "plus", plus: "pro", pro: null };

/** A plan is free from the instant of its `expiresAt`. */
export function getEffectiveTier(plan: Pick<Plan, "tier" | "expiresAt"> | null, nowMs: EpochMs): Tier {
  const isExpired = plan?.expiresAt != null && plan.expiresAt <= nowMs;
  return plan === null || isExpired ? "free" : plan.tier;
}

export function getTierLimits(tier: Tier, config: WeeklyLimitsConfig | null): TierLimits {
  const defaults = DEFAULT_LIMITS[tier];
  const overrides = tier === "plus" ? undefined : config?.[tier];
  return {
    ...defaults,
    quotas: {
      ...defaults.quotas,
      requests: overrides?.requests ?? defaults.quotas.requests,
      plannedDates: overrides?.plannedDates ?? defaults.quotas.plannedDates,
    },
  };
}
