import { useCallback, useRef, useState } from "react";

import { useAdapters } from "@/contexts/AdaptersContext";
import { useIsOnline } from "@/contexts/ConnectivityContext";
import { ActionError } from "@/domain/ActionError";
import { convertToActionError } from "@/services/backend/convertToActionError";

export interface TaskCallbacks<Output> {
  onSuccess?: (output: Output) => void;
  onError?: (error: ActionError) => void;
}

export interface TaskState {
  isPending: boolean;
  /** The failure of the last run, until the next run or `clearError`. */
  error: ActionError | null;
  clearError: () => void;
}

interface AsyncTask extends TaskState {
  /** Does nothing while an earlier run is pending, and fails with `offline` without a connection. */
  runTask: <Output>(task: () => Promise<Output>, callbacks?: TaskCallbacks<Output>) => void;
}

/** Tracks the pending and error state of network work that a user starts. */
export function useAsyncTask(): AsyncTask {
  const { crashReporter } = useAdapters();
  const isOnline = useIsOnline();
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<ActionError | null>(null);
  // State updates are asynchronous, so only a ref stops a second tap in the same frame.
  const isPendingRef = useRef(false);

  const runTask = useCallback(
    <Output>(task: () => Promise<Output>, { onSuccess, onError }: TaskCallbacks<Output> = {}): void => {
      function updateState(isTaskPending: boolean, taskError: ActionError | null): void {
        isPendingRef.current = isTaskPending;
        setIsPending(isTaskPending);
        setError(taskError);
      }

      function handleSuccess(output: Output): void {
        updateState(false, null);
        onSuccess?.(output);
      }

      function handleFailure(cause: unknown): void {
        const actionError = convertToActionError(cause);
        if (actionError.reason === "internal") {
          crashReporter.reportError(cause);
        }
        updateState(false, actionError);
        onError?.(actionError);
      }

      if (isPendingRef.current) {
        return;
      }
      if (!isOnline) {
        handleFailure(new ActionError("offline", "The task needs a network connection"));
        return;
      }
      updateState(true, null);
      task().then(handleSuccess, handleFailure).catch(crashReporter.reportError);
    },
    [crashReporter, isOnline],
  );
  const clearError = useCallback(() => setError(null), []);

  return { runTask, isPending, error, clearError };
}
