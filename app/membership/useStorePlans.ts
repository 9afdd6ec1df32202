import { useCallback, useEffect, useState } from "react";

import { useAdapters } from "@/contexts/AdaptersContext";
import { useAsyncTask } from "@/hooks/useAsyncTask";
import type { QueryState } from "@/hooks/useCachedSource";
import type { StorePlan } from "@/services/adapters/Billing";
import { callAction } from "@/services/backend/callAction";

import { callStore } from "./callStore";

/** The plans on sale. The list is empty if the app has no store or the server cannot verify receipts. */
export function useStorePlans(): QueryState<StorePlan[]> {
  const { backend, billing } = useAdapters();
  const { runTask, error } = useAsyncTask();
  const [storePlans, setStorePlans] = useState<StorePlan[] | null>(billing === null ? [] : null);

  const retryQuery = useCallback(() => {
    async function fetchStorePlans(): Promise<StorePlan[]> {
      const { isAvailable } = await callAction(backend, "getBillingStatus", {});
      return isAvailable ? callStore(billing, (store) => store.getPlans()) : [];
    }

    if (billing !== null) {
      runTask(fetchStorePlans, { onSuccess: setStorePlans });
    }
  }, [backend, billing, runTask]);

  useEffect(retryQuery, [retryQuery]);

  if (storePlans !== null) {
    return { status: "ready", data: storePlans, isCached: false, retryQuery };
  }
  return error === null ? { status: "loading", retryQuery } : { status: "error", error, retryQuery };
}
