import { useState } from "react";

import type { ActionError } from "@/domain/ActionError";
import { useAction } from "@/hooks/useAction";
import type { TaskState } from "@/hooks/useAsyncTask";
import { playSuccessHaptic } from "@/services/haptics";

import { useReplaceScreen } from "../useReplaceScreen";

export interface SlotHold extends TaskState {
  holdSlot: (slotId: string, onError: (error: ActionError) => void) => void;
}

/** Holds a slot and opens its date. After a success `isPending` stays true, so the picker is stable while it closes. */
export function useSlotHold(requestId: string): SlotHold {
  const replaceScreen = useReplaceScreen();
  const { runAction, isPending, ...taskState } = useAction("holdSlot");
  const [isClosing, setIsClosing] = useState(false);

  function openDate({ dateId }: { dateId: string }): void {
    playSuccessHaptic();
    setIsClosing(replaceScreen("DateDetail", { dateId }));
  }

  return {
    ...taskState,
    isPending: isPending || isClosing,
    holdSlot: (slotId, onError) => runAction({ requestId, slotId }, { onSuccess: openDate, onError }),
  };
}
