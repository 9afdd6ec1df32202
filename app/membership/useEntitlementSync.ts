import { useEffect } from "react";
import { AppState } from "react-native";

import { useAdapters } from "@/contexts/AdaptersContext";
import { useIsOnline } from "@/contexts/ConnectivityContext";
import { useSession } from "@/contexts/SessionContext";
import { shouldReplacePlan } from "@/domain/entitlements";
import { getEffectiveTier } from "@/domain/limits";
import { getQueryData } from "@/hooks/getQueryData";
import { useDocument } from "@/hooks/useDocument";
import { useNow } from "@/hooks/useNow";
import { callAction } from "@/services/backend/callAction";
import { convertToActionError } from "@/services/backend/convertToActionError";

/**
 * Sends the store's receipt to the server when it grants more than the stored plan, as after a renewal or an
 * interrupted purchase. It checks at launch, on reconnect, on each return to the foreground and when the plan expires.
 */
export function useEntitlementSync(): void {
  const { backend, billing, crashReporter } = useAdapters();
  const isOnline = useIsOnline();
  const planQuery = useDocument("plans", useSession().userId);
  const plan = getQueryData(planQuery);
  const tier = getEffectiveTier(plan, useNow());
  const expiresAt = plan?.expiresAt ?? null;
  const canSync = isOnline && planQuery.status === "ready";

  useEffect(() => {
    if (!canSync) {
      return;
    }

    async function redeemEntitlement(): Promise<void> {
      const entitlement = await billing?.currentEntitlement();
      if (entitlement && shouldReplacePlan({ tier, expiresAt }, entitlement, Date.now())) {
        await callAction(backend, "redeemReceipt", { receipt: entitlement.receipt });
      }
    }

    function syncEntitlement(): void {
      redeemEntitlement().catch((error: unknown) => {
        // The member did not start this work, so a refusal stays silent. Restore shows its reason.
        if (convertToActionError(error).reason === "internal") {
          crashReporter.reportError(error);
        }
      });
    }

    syncEntitlement();
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") {
        syncEntitlement();
      }
    });
    return () => subscription.remove();
  }, [backend, billing, canSync, crashReporter, expiresAt, tier]);
}
