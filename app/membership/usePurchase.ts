import { TIER_LABELS } from "@/constants/planLabels";
import { useAdapters } from "@/contexts/AdaptersContext";
import { useShowToast } from "@/contexts/ToastContext";
import type { PaidTier, Tier } from "@/domain/models/plan";
import { type TaskState, useAsyncTask } from "@/hooks/useAsyncTask";
import type { StoreEntitlement, StorePlan } from "@/services/adapters/Billing";
import { callAction } from "@/services/backend/callAction";
import { playSuccessHaptic } from "@/services/haptics";

import { callStore } from "./callStore";

interface PurchaseState extends TaskState {
  purchasePlan: (storePlan: StorePlan) => void;
  restorePurchase: () => void;
}

/** `onActivated` is called when a purchase takes effect at once, which a move to a lower tier does not. */
export function usePurchase(onActivated: (tier: PaidTier) => void): PurchaseState {
  const { backend, billing } = useAdapters();
  const showToast = useShowToast();
  const { runTask, ...taskState } = useAsyncTask();

  async function redeemEntitlement(entitlement: StoreEntitlement | null): Promise<Tier | null> {
    if (entitlement === null) {
      return null;
    }
    const { tier } = await callAction(backend, "redeemReceipt", { receipt: entitlement.receipt });
    return tier;
  }

  function purchasePlan({ id, tier }: StorePlan): void {
    runTask(() => callStore(billing, (store) => store.purchase(id), "purchaseFailed").then(redeemEntitlement), {
      onSuccess(currentTier) {
        if (currentTier === null) {
          showToast("Purchase cancelled. You haven’t been charged.");
        } else if (currentTier === tier) {
          playSuccessHaptic();
          onActivated(tier);
        } else {
          showToast(`${TIER_LABELS[tier]} starts when your ${TIER_LABELS[currentTier]} period ends.`);
        }
      },
    });
  }

  function restorePurchase(): void {
    runTask(() => callStore(billing, (store) => store.restore()).then(redeemEntitlement), {
      onSuccess(currentTier) {
        if (currentTier === null) {
          showToast("This store account has no membership to restore.", "danger");
        } else {
          showToast(`${TIER_LABELS[currentTier]} restored.`);
        }
      },
    });
  }

  return { ...taskState, purchasePlan, restorePurchase };
}
