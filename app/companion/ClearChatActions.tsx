import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { Column } from "@/components/Column";
import { FooterAction } from "@/components/FooterAction";
import { useAction } from "@/hooks/useAction";

interface ClearChatActionsProps {
  dateId: string | null;
  onClose: () => void;
}

/** The confirmation step of `CompanionOptionsSheet`. */
export function ClearChatActions({ dateId, onClose }: ClearChatActionsProps): ReactElement {
  const { runAction, isPending, error } = useAction("clearCompanionChat");

  return (
    <Column gap="sm">
      <FooterAction
        label="Yes, clear it"
        variant="danger"
        onPress={() => runAction({ dateId }, { onSuccess: onClose })}
        isPending={isPending}
        error={error}
      />
      <Button label="Not now" variant="secondary" onPress={onClose} />
    </Column>
  );
}
