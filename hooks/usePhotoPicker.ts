import { useState } from "react";

import { useAdapters } from "@/contexts/AdaptersContext";
import { useShowToast } from "@/contexts/ToastContext";

interface PhotoPickerState {
  /** Opens the phone's picker. `onPicked` is not called if the user cancels or the photo cannot be opened. */
  pickPhoto: (onPicked: (photoBase64: string) => void) => void;
  /** True while the picker is open or the photo is being resized. */
  isPicking: boolean;
}

export function usePhotoPicker(): PhotoPickerState {
  const { crashReporter, photoPicker } = useAdapters();
  const showToast = useShowToast();
  const [isPicking, setIsPicking] = useState(false);

  function handleFailure(error: unknown): void {
    crashReporter.reportError(error);
    showToast("We couldn’t open that photo. Try another one.", "danger");
  }

  function pickPhoto(onPicked: (photoBase64: string) => void): void {
    if (isPicking) {
      return;
    }
    setIsPicking(true);
    photoPicker
      .pickPhoto()
      .then((photoBase64) => {
        if (photoBase64 !== null) {
          onPicked(photoBase64);
        }
      })
      .catch(handleFailure)
      .finally(() => setIsPicking(false));
  }

  return { pickPhoto, isPicking };
}
