import { randomUUID } from "expo-crypto";
import { useState } from "react";

import type { ActionError } from "@/domain/ActionError";
import type { ActionOutput } from "@/domain/actions";
import type { Quota } from "@/domain/quota";
import { useAction } from "@/hooks/useAction";
import { useQuota } from "@/hooks/useQuota";
import { playSuccessHaptic } from "@/services/haptics";

interface DraftOpenersState {
  draftOpeners: () => void;
  /** The result of the last successful call, which can arrive before the listener delivers the stored set. */
  draftedOpeners: string[] | null;
  isPending: boolean;
  error: ActionError | null;
  quota: Quota | null;
  /** The quota that refused the last attempt, until `dismissLimit`. */
  exhaustedQuota: Quota | null;
  dismissLimit: () => void;
}

/** Sends no request when the quota is known to be exhausted. A retry repeats its `draftId`, so it counts at most once. */
export function useDraftOpeners(dateId: string): DraftOpenersState {
  const quota = useQuota("openers");
  const { runAction, isPending, error } = useAction("draftOpeners");
  const [draftId, setDraftId] = useState(() => randomUUID());
  const [draftedOpeners, setDraftedOpeners] = useState<string[] | null>(null);
  const [exhaustedQuota, setExhaustedQuota] = useState<Quota | null>(null);

  function handleSuccess({ openers }: ActionOutput<"draftOpeners">): void {
    playSuccessHaptic();
    setDraftedOpeners(openers);
    setDraftId(randomUUID());
  }

  function draftOpeners(): void {
    if (quota?.remainingCount === 0) {
      setExhaustedQuota(quota);
      return;
    }
    runAction(
      { dateId, draftId },
      { onSuccess: handleSuccess, onError: ({ details }) => setExhaustedQuota(details.quota ?? null) },
    );
  }

  return {
    draftOpeners,
    draftedOpeners,
    isPending,
    error,
    quota,
    exhaustedQuota,
    dismissLimit: () => setExhaustedQuota(null),
  };
}
