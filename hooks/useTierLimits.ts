import { useSession } from "@/contexts/SessionContext";
import { getEffectiveTier, getTierLimits, type TierLimits, WEEKLY_LIMITS_DOCUMENT_ID } from "@/domain/limits";

import { useDocument } from "./useDocument";
import { useNow } from "./useNow";

/** Returns the limits of the signed-in member's current tier, or null until they have loaded. */
export function useTierLimits(): TierLimits | null {
  const { userId } = useSession();
  const nowMs = useNow();
  const plan = useDocument("plans", userId);
  const config = useDocument("config", WEEKLY_LIMITS_DOCUMENT_ID);

  if (plan.status !== "ready" || config.status !== "ready") {
    return null;
  }
  return getTierLimits(getEffectiveTier(plan.data, nowMs), config.data);
}
