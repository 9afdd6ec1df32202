import { useShowToast } from "@/contexts/ToastContext";
import { useAction } from "@/hooks/useAction";
import type { TaskState } from "@/hooks/useAsyncTask";

interface BlockTask extends TaskState {
  blockUser: () => void;
}

export function useBlockUser(userId: string, firstName: string, onBlocked: () => void): BlockTask {
  const showToast = useShowToast();
  const { runAction, ...taskState } = useAction("blockUser");

  function handleSuccess(): void {
    showToast(`You’ve blocked ${firstName}.`);
    onBlocked();
  }

  return { ...taskState, blockUser: () => runAction({ userId }, { onSuccess: handleSuccess }) };
}
