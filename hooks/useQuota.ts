import { useSession } from "@/contexts/SessionContext";
import type { QuotaName } from "@/domain/limits";
import { calculateQuota, type Quota } from "@/domain/quota";

import { getQueryData } from "./getQueryData";
import { useDocument } from "./useDocument";
import { useNow } from "./useNow";
import { useTierLimits } from "./useTierLimits";

/** Returns one of the signed-in member's quotas, or null until it has loaded. */
export function useQuota(name: QuotaName): Quota | null {
  const { userId } = useSession();
  const nowMs = useNow();
  const limits = useTierLimits();
  const usage = getQueryData(useDocument("usage", userId));

  return limits === null || usage === null ? null : calculateQuota(name, usage, limits, nowMs);
}
