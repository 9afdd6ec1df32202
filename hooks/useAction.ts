import { useCallback } from "react";

import { useAdapters } from "@/contexts/AdaptersContext";
import type { ActionInput, ActionName, ActionOutput } from "@/domain/actions";
import { callAction } from "@/services/backend/callAction";

import { type TaskCallbacks, type TaskState, useAsyncTask } from "./useAsyncTask";

interface ActionState<Name extends ActionName> extends TaskState {
  runAction: (input: ActionInput<Name>, callbacks?: TaskCallbacks<ActionOutput<Name>>) => void;
}

/** Runs a server action, one call at a time. */
export function useAction<Name extends ActionName>(action: Name): ActionState<Name> {
  const { backend } = useAdapters();
  const { runTask, ...taskState } = useAsyncTask();

  const runAction = useCallback<ActionState<Name>["runAction"]>(
    (input, callbacks) => runTask(() => callAction(backend, action, input), callbacks),
    [action, backend, runTask],
  );

  return { ...taskState, runAction };
}
