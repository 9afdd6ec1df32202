import { type ReactElement, useState } from "react";

import { Button } from "@/components/Button";
import { ConfirmationSheet } from "@/components/ConfirmationSheet";
import { useSession } from "@/contexts/SessionContext";
import type { DateRequest } from "@/domain/models/dateRequest";
import { getOtherFirstName, getOtherUserId } from "@/domain/participants";
import { useAction } from "@/hooks/useAction";

import { useReplaceScreen } from "../useReplaceScreen";

interface CancelRequestButtonProps {
  request: DateRequest;
  variant: "primary" | "text";
}

/** Cancels an accepted request that has no table, and opens the form for a new one. */
export function CancelRequestButton({ request, variant }: CancelRequestButtonProps): ReactElement {
  const replaceScreen = useReplaceScreen();
  const { userId } = useSession();
  const cancellation = useAction("cancelDateRequest");
  const [isConfirming, setIsConfirming] = useState(false);
  const firstName = getOtherFirstName(request, userId);

  function openRequestForm(): void {
    setIsConfirming(false);
    replaceScreen("DateRequest", { otherUserId: getOtherUserId(request, userId), firstName, matchId: null });
  }

  return (
    <>
      <Button label="Cancel and ask again" variant={variant} onPress={() => setIsConfirming(true)} />
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Cancel and ask again?"
        message={`We’ll tell ${firstName} that this time is off. It won’t count as a planned date, but asking again uses one of your requests.`}
        confirmLabel="Yes, offer new times"
        cancelLabel="Keep the agreed time"
        task={cancellation}
        onConfirm={() => cancellation.runAction({ requestId: request.id }, { onSuccess: openRequestForm })}
      />
    </>
  );
}
