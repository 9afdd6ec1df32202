import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { type EpochMs, SECOND_MS } from "@/domain/time";

const DEFAULT_INTERVAL_MS = 10 * SECOND_MS;

/** Returns the current time, updated every `intervalMs` and when the app returns from the background. */
export function useNow(intervalMs = DEFAULT_INTERVAL_MS): EpochMs {
  const [nowMs, setNowMs] = useState(() => Date.now());

  useEffect(() => {
    const updateTime = (): void => setNowMs(Date.now());
    const timer = setInterval(updateTime, intervalMs);
    const subscription = AppState.addEventListener("change", updateTime);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);

  return nowMs;
}
