import { setStringAsync } from "expo-clipboard";

import { useShowToast } from "@/contexts/ToastContext";
import { playSelectionHaptic } from "@/services/haptics";

/** Returns a function that copies `text` to the clipboard and shows the result in a toast. */
export function useCopyText(): (text: string) => void {
  const showToast = useShowToast();
  const showFailure = (): void => showToast("We couldn’t copy that. Try again.", "danger");

  return (text) => {
    playSelectionHaptic();
    setStringAsync(text).then((isCopied) => (isCopied ? showToast("Copied") : showFailure()), showFailure);
  };
}
