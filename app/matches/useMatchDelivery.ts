import { useIsFocused } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";

import { useIsOnline } from "@/contexts/ConnectivityContext";
import type { ActionError } from "@/domain/ActionError";
import type { ActionOutput } from "@/domain/actions";
import type { DeliveryStatus } from "@/domain/actions/matchActions";
import type { EpochMs } from "@/domain/time";
import { useAction } from "@/hooks/useAction";
import { playSuccessHaptic } from "@/services/haptics";

import type { MatchSchedule } from "./useMatchSchedule";

export type DeliveryState =
  | { kind: "countdown"; remainingMs: number }
  | { kind: "failed"; error: ActionError }
  | { kind: "paused" | "offline" | "searching" | "noCandidates" };

interface MatchDelivery {
  deliveryState: DeliveryState;
  refreshMatches: () => void;
}

interface RefreshResult {
  status: DeliveryStatus;
  /** On the phone's clock. */
  retryAt: EpochMs;
}

/** Asks the server for a match whenever one may be due. `schedule` is null until its documents have loaded. */
export function useMatchDelivery(schedule: MatchSchedule | null, nowMs: EpochMs): MatchDelivery {
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const { runAction, isPending, error } = useAction("refreshMatches");
  const [result, setResult] = useState<RefreshResult | null>(null);

  const refreshMatches = useCallback(() => {
    function handleSuccess({ status, retryAfterMs }: ActionOutput<"refreshMatches">): void {
      setResult({ status, retryAt: Date.now() + (retryAfterMs ?? Infinity) });
      if (status === "delivered") {
        playSuccessHaptic();
      }
    }

    if (isOnline) {
      runAction({}, { onSuccess: handleSuccess });
    }
  }, [isOnline, runAction]);

  // The first call records the visit, so it runs even if nothing is due.
  useEffect(refreshMatches, [refreshMatches]);

  const isDueOnScreen = isFocused && schedule?.isPaused === false && schedule.nextMatchAt === null;
  // A member can resume while a call that will answer `paused` is still in flight.
  const isRetryDue = result !== null && (result.status === "paused" ? isDueOnScreen : nowMs >= result.retryAt);
  useEffect(() => {
    if (isDueOnScreen) {
      refreshMatches();
    }
  }, [isDueOnScreen, refreshMatches]);
  useEffect(() => {
    if (isRetryDue) {
      refreshMatches();
    }
  }, [isRetryDue, refreshMatches]);

  function getDeliveryState(): DeliveryState {
    if (schedule?.isPaused === true) {
      return { kind: "paused" };
    }
    // The server's answer covers a phone whose clock runs ahead.
    const serverNextMatchAt = result?.status === "notDue" && !isPending && error === null ? result.retryAt : null;
    const nextMatchAt = schedule?.nextMatchAt ?? serverNextMatchAt;
    if (nextMatchAt !== null && nextMatchAt > nowMs) {
      return { kind: "countdown", remainingMs: nextMatchAt - nowMs };
    }
    if (!isOnline) {
      return { kind: "offline" };
    }
    if (error !== null) {
      return { kind: "failed", error };
    }
    return { kind: result?.status === "noCandidates" ? "noCandidates" : "searching" };
  }

  return { deliveryState: getDeliveryState(), refreshMatches };
}
