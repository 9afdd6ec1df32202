import { useCallback } from "react";

import { ERROR_MESSAGES } from "@/constants/errorMessages";
import { useShowToast } from "@/contexts/ToastContext";
import type { ActionError } from "@/domain/ActionError";

/** Returns an `onError` callback for a control that has no room for an `ErrorNotice`. */
export function useShowErrorToast(): (error: ActionError) => void {
  const showToast = useShowToast();
  return useCallback((error) => showToast(ERROR_MESSAGES[error.reason], "danger"), [showToast]);
}
