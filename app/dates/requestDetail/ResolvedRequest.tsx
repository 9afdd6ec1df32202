import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Section } from "@/components/Section";
import { formatTimeWindow } from "@/domain/formatTime";
import { getEffectiveRequestStatus } from "@/domain/requestRules";

import { AskAgainButton } from "../AskAgainButton";
import { useReplaceScreen } from "../useReplaceScreen";
import { RequestLayout, type RequestViewProps } from "./RequestLayout";

/** A request that is no longer pending. */
export function ResolvedRequest({ request, nowMs }: RequestViewProps): ReactElement {
  const replaceScreen = useReplaceScreen();
  const { id: requestId, dateId, acceptedWindow, timeZone } = request;
  const windows = acceptedWindow === null ? request.windows : [acceptedWindow];

  function renderNextStep(): ReactElement {
    if (dateId !== null) {
      return <Button label="See your date" onPress={() => replaceScreen("DateDetail", { dateId })} />;
    }
    if (getEffectiveRequestStatus(request, nowMs) === "accepted") {
      return <Button label="Pick a table" onPress={() => replaceScreen("VenuePicker", { requestId })} />;
    }
    return <AskAgainButton participants={request} endedRequestId={requestId} />;
  }

  return (
    <RequestLayout request={request} nowMs={nowMs} footer={renderNextStep()}>
      <Section title={acceptedWindow === null ? "The times offered" : "The time you agreed"}>
        <ListGroup>
          {windows.map((window, index) => (
            <ListRow key={index} icon="time-outline" title={formatTimeWindow(window, timeZone)} />
          ))}
        </ListGroup>
      </Section>
    </RequestLayout>
  );
}
