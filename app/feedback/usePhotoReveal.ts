import { useEffect, useState } from "react";
import {
  Easing,
  type SharedValue,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";

import { useIsOnline } from "@/contexts/ConnectivityContext";
import { DEFAULT_TIMEOUT_MS } from "@/domain/actions/actionDefinition";
import { useTimeout } from "@/hooks/useTimeout";
import { playSuccessHaptic } from "@/services/haptics";

// The delay outlasts the stack transition, so the blurred photo is seen first even if the original loads at once.
const START_DELAY_MS = 700;
const ANIMATION_DURATION_MS = 2600;
// The original is opaque before the easing ends, and the haptic marks that instant.
const REVEALED_DELAY_MS = START_DELAY_MS + 0.8 * ANIMATION_DURATION_MS;

export type RevealStatus = "loading" | "offline" | "failed" | "animating" | "revealed";

export interface PhotoReveal {
  status: RevealStatus;
  /** 0 while the photo is blurred, 1 once the original is fully visible. */
  progress: SharedValue<number>;
  handleLoad: () => void;
  handleError: () => void;
  retryLoad: () => void;
}

/** Starts the reveal when the original has loaded. Under Reduce Motion it completes immediately. */
export function usePhotoReveal(): PhotoReveal {
  const isOnline = useIsOnline();
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  const [loadStatus, setLoadStatus] = useState<"loading" | "failed" | "loaded">("loading");
  const [isRevealed, setIsRevealed] = useState(false);
  const { hasTimedOut, restartTimeout } = useTimeout(
    isOnline && loadStatus === "loading" ? "load" : null,
    DEFAULT_TIMEOUT_MS,
  );

  // A failure is discarded while offline, so that the reconnect requests the original again.
  if (!isOnline && loadStatus === "failed") {
    setLoadStatus("loading");
  }

  useEffect(() => {
    if (loadStatus !== "loaded") {
      return;
    }
    progress.set(
      withDelay(START_DELAY_MS, withTiming(1, { duration: ANIMATION_DURATION_MS, easing: Easing.inOut(Easing.sin) })),
    );
    const timer = setTimeout(
      () => {
        playSuccessHaptic();
        setIsRevealed(true);
      },
      isMotionReduced ? 0 : REVEALED_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [isMotionReduced, loadStatus, progress]);

  function getStatus(): RevealStatus {
    if (loadStatus === "loaded") {
      return isRevealed ? "revealed" : "animating";
    }
    if (!isOnline) {
      return "offline";
    }
    return hasTimedOut ? "failed" : loadStatus;
  }

  function retryLoad(): void {
    restartTimeout();
    setLoadStatus("loading");
  }

  return {
    status: getStatus(),
    progress,
    handleLoad: () => setLoadStatus("loaded"),
    handleError: () => setLoadStatus("failed"),
    retryLoad,
  };
}
