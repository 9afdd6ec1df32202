import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { useAdapters } from "@/contexts/AdaptersContext";
import { useIsAppActive } from "@/hooks/useIsAppActive";
import { useOpenSettings } from "@/hooks/useOpenSettings";
import type { PushPermission } from "@/services/adapters/Push";

interface PushPermissionState {
  /** Null until it has been read. */
  permission: PushPermission | null;
  /** Shows the system prompt, or opens the phone's settings once the permission is `denied`. */
  requestPermission: () => void;
}

/** Reads the permission whenever the screen comes into view, since another screen or the phone's settings can change it. */
export function usePushPermission(): PushPermissionState {
  const { push, crashReporter } = useAdapters();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const openSettings = useOpenSettings();
  const [permission, setPermission] = useState<PushPermission | null>(null);

  useEffect(() => {
    if (isFocused && isAppActive) {
      push.getPermission().then(setPermission, crashReporter.reportError);
    }
  }, [crashReporter, isAppActive, isFocused, push]);

  function requestPermission(): void {
    if (permission === "denied") {
      openSettings();
    } else {
      push.requestPermission().then(setPermission, crashReporter.reportError);
    }
  }

  return { permission, requestPermission };
}
