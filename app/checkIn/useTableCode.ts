import { useCallback, useEffect, useState } from "react";

import { type EpochMs, SECOND_MS } from "@/domain/time";
import { useAction } from "@/hooks/useAction";
import type { QueryState } from "@/hooks/useCachedSource";
import { useNow } from "@/hooks/useNow";

const RETRY_INTERVAL_MS = 20 * SECOND_MS;

/** The venue's current code. It is replaced when it expires, and an expired code is never returned. */
export function useTableCode(): QueryState<{ code: string; remainingMs: number }> {
  const { runAction, error } = useAction("getTableCode");
  const nowMs = useNow(SECOND_MS);
  // `expiresAt` is on the phone's clock, which can differ from the server's.
  const [tableCode, setTableCode] = useState<{ code: string; expiresAt: EpochMs } | null>(null);
  const isCurrent = tableCode !== null && nowMs < tableCode.expiresAt;

  const fetchCode = useCallback(() => {
    runAction(
      {},
      { onSuccess: ({ code, remainingMs }) => setTableCode({ code, expiresAt: Date.now() + remainingMs }) },
    );
  }, [runAction]);

  useEffect(() => {
    if (isCurrent) {
      return;
    }
    fetchCode();
    const timer = setInterval(fetchCode, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [fetchCode, isCurrent]);

  if (isCurrent) {
    const data = { code: tableCode.code, remainingMs: tableCode.expiresAt - nowMs };
    return { status: "ready", data, isCached: false, retryQuery: fetchCode };
  }
  return error === null
    ? { status: "loading", retryQuery: fetchCode }
    : { status: "error", error, retryQuery: fetchCode };
}
