import { type ReactElement, useState } from "react";

import { Button } from "@/components/Button";
import { ConfirmationSheet } from "@/components/ConfirmationSheet";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Section } from "@/components/Section";
import { formatTimeWindow } from "@/domain/formatTime";
import { useAction } from "@/hooks/useAction";
import { useActionQuery } from "@/hooks/useActionQuery";

import { PushPermissionPrompt } from "../../notifications/PushPermissionPrompt";
import { describeAvailability } from "../describeAvailability";
import { RequestLayout, type RequestViewProps } from "./RequestLayout";

export function SentRequest({ request, nowMs }: RequestViewProps): ReactElement {
  const { id: requestId, windows, timeZone } = request;
  const availability = useActionQuery("countAvailableSlots", { requestId, windows });
  const withdrawal = useAction("cancelDateRequest");
  const [isWithdrawing, setIsWithdrawing] = useState(false);
  const closeSheet = (): void => setIsWithdrawing(false);

  return (
    <RequestLayout
      request={request}
      nowMs={nowMs}
      footer={<Button label="Withdraw request" variant="secondary" onPress={() => setIsWithdrawing(true)} />}
    >
      <Section title="The times you offered">
        <ListGroup>
          {windows.map((window, index) => (
            <ListRow
              key={index}
              icon="time-outline"
              title={formatTimeWindow(window, timeZone)}
              {...describeAvailability(availability, index)}
            />
          ))}
        </ListGroup>
      </Section>
      <PushPermissionPrompt label="Alert me to a reply" />
      <ConfirmationSheet
        isOpen={isWithdrawing}
        onClose={closeSheet}
        title="Withdraw your request?"
        message="It still counts towards this week’s requests. You can ask the same person twice at most."
        confirmLabel="Withdraw"
        cancelLabel="Keep waiting"
        task={withdrawal}
        onConfirm={() => withdrawal.runAction({ requestId }, { onSuccess: closeSheet })}
      />
    </RequestLayout>
  );
}
