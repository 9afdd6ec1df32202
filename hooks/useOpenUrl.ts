import { Linking } from "react-native";

import { useShowToast } from "@/contexts/ToastContext";

/** Returns a function that hands an `https:`, `mailto:` or `tel:` URL to the phone, and says so if no app takes it. */
export function useOpenUrl(): (url: string) => void {
  const showToast = useShowToast();

  return (url) => {
    Linking.openURL(url).catch(() => showToast("No app on this phone can open that.", "danger"));
  };
}
