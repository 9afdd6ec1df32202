import type { ReactElement } from "react";

import { FooterAction } from "@/components/FooterAction";
import { useShowToast } from "@/contexts/ToastContext";
import { useAction } from "@/hooks/useAction";

interface BlockActionProps {
  userId: string;
  firstName: string;
  onBlocked: () => void;
}

/** Blocks at once, so show it below `formatBlockConsequence`. */
export function BlockAction({ userId, firstName, onBlocked }: BlockActionProps): ReactElement {
  const showToast = useShowToast();
  const { runAction, isPending, error } = useAction("blockUser");

  function handleSuccess(): void {
    showToast(`${firstName} is blocked.`);
    onBlocked();
  }

  return (
    <FooterAction
      label="Block"
      variant="danger"
      isPending={isPending}
      error={error}
      onPress={() => runAction({ userId }, { onSuccess: handleSuccess })}
    />
  );
}
