import { type ReactElement, useState } from "react";

import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { useShowToast } from "@/contexts/ToastContext";
import { useAction } from "@/hooks/useAction";

import type { ScreenProps } from "../navigation/routes";
import { ReasonForm } from "./ReasonForm";

const SUGGESTIONS = {
  Harassment: "Harassed another member.",
  "Under 18": "Appears to be under 18.",
  "False identity": "Not who they say they are.",
  Scam: "Scam or spam.",
};

export function SuspendUserScreen({ route }: ScreenProps<"SuspendUser">): ReactElement {
  const { displayName, ...target } = route.params;
  const showToast = useShowToast();
  const suspendUser = useAction("suspendUser");
  const [isSubmitted, setIsSubmitted] = useState(false);

  function handleSuspended(): void {
    showToast(`${displayName} is suspended.`);
    setIsSubmitted(true);
  }

  return (
    <ReasonForm
      title="Suspension"
      heading={`Suspend ${displayName}?`}
      hint="Only reviewers see this."
      suggestions={SUGGESTIONS}
      submitLabel="Suspend account"
      onSubmit={(reason) => suspendUser.runAction({ ...target, reason }, { onSuccess: handleSuspended })}
      task={suspendUser}
      isSubmitted={isSubmitted}
    >
      <ListGroup>
        <ListRow
          icon="eye-off-outline"
          title="Hidden at once"
          subtitle="Their profile, listings and chats come back if you lift the suspension."
        />
        <ListRow
          icon="calendar-outline"
          title="Dates are cancelled"
          subtitle="Requests and upcoming dates end for good."
        />
      </ListGroup>
    </ReasonForm>
  );
}
