import { type ReactElement, useState } from "react";

import { Button } from "@/components/Button";
import { ConfirmationSheet } from "@/components/ConfirmationSheet";
import { FooterAction } from "@/components/FooterAction";
import { LimitSheet } from "@/components/LimitSheet";
import { RadioList } from "@/components/RadioList";
import { Section } from "@/components/Section";
import { formatTimeWindow } from "@/domain/formatTime";
import { getFirstName } from "@/domain/participants";
import { isWindowBookable } from "@/domain/requestRules";
import { useAction } from "@/hooks/useAction";
import { useActionQuery } from "@/hooks/useActionQuery";
import { useQuota } from "@/hooks/useQuota";

import { describeAvailability } from "../describeAvailability";
import { formatWeeklyQuota } from "../formatDateText";
import { useReplaceScreen } from "../useReplaceScreen";
import { RequestLayout, type RequestViewProps } from "./RequestLayout";

export function ReceivedRequest({ request, nowMs }: RequestViewProps): ReactElement {
  const { id: requestId, windows, timeZone } = request;
  const replaceScreen = useReplaceScreen();
  const quota = useQuota("plannedDates");
  const availability = useActionQuery("countAvailableSlots", { requestId, windows });
  const acceptance = useAction("acceptDateRequest");
  const decline = useAction("declineDateRequest");
  const [chosenIndex, setChosenIndex] = useState(0);
  const [isDeclining, setIsDeclining] = useState(false);

  const firstName = getFirstName(request, request.fromUser);
  const isBookableByIndex = windows.map((window) => isWindowBookable(window, nowMs));
  const windowIndex = isBookableByIndex[chosenIndex] ? chosenIndex : isBookableByIndex.indexOf(true);
  const options = windows.map((window, index) => ({
    value: index,
    title: formatTimeWindow(window, timeZone),
    isDisabled: !isBookableByIndex[index],
    ...(isBookableByIndex[index] ? describeAvailability(availability, index) : { subtitle: "Too late to book" }),
  }));

  function acceptRequest(): void {
    acceptance.runAction({ requestId, windowIndex }, { onSuccess: () => replaceScreen("VenuePicker", { requestId }) });
  }

  return (
    <RequestLayout
      request={request}
      nowMs={nowMs}
      footer={
        <FooterAction
          label="Accept and pick a table"
          hint={formatWeeklyQuota(quota, "planned date")}
          offlineHint="You need a connection to answer."
          isPending={acceptance.isPending}
          error={acceptance.error}
          onPress={acceptRequest}
        />
      }
    >
      <Section title="Choose a time">
        <RadioList label="Time" options={options} selectedValue={windowIndex} onChange={setChosenIndex} />
      </Section>
      <Button label="Decline" variant="secondary" onPress={() => setIsDeclining(true)} />
      <ConfirmationSheet
        isOpen={isDeclining}
        onClose={() => setIsDeclining(false)}
        title={`Decline ${firstName}’s request?`}
        message={`This is final. We’ll let ${firstName} know, and they can’t ask you again.`}
        confirmLabel="Decline request"
        task={decline}
        onConfirm={() => decline.runAction({ requestId }, { onSuccess: () => setIsDeclining(false) })}
      />
      <LimitSheet quota={acceptance.error?.details.quota ?? null} onClose={acceptance.clearError} />
    </RequestLayout>
  );
}
