import { getEffectiveTier } from "./limits";
import type { Entitlement, Plan, Tier } from "./models/plan";
import type { EpochMs } from "./time";

const TIER_RANKS: Record<Tier, number> = { free: 0, plus: 1, pro: 2 };

/**
 * True if `entitlement` is live and either raises the tier of `plan` or extends it. A lower tier takes effect only
 * once the plan has expired, so replaying an older receipt takes nothing away.
 */
export function shouldReplacePlan(
  plan: Pick<Plan, "tier" | "expiresAt"> | null,
  entitlement: Entitlement,
  nowMs: EpochMs,
): boolean {
  const rankDifference = TIER_RANKS[entitlement.tier] - TIER_RANKS[getEffectiveTier(plan, nowMs)];
  const isExtension = rankDifference === 0 && entitlement.expiresAt > (plan?.expiresAt ?? Infinity);
  return entitlement.expiresAt > nowMs && (rankDifference > 0 || isExtension);
}
