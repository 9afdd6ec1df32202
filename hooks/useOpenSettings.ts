import { Linking } from "react-native";

import { useShowToast } from "@/contexts/ToastContext";

/** Returns a function that opens the app's page in the system settings, and shows a toast if that fails. */
export function useOpenSettings(): () => void {
  const showToast = useShowToast();

  return () => {
    Linking.openSettings().catch(() => showToast("Open your phone’s Settings and look for Candlelit.", "danger"));
  };
}
