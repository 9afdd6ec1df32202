import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { getEffectiveRequestStatus } from "@/domain/requestRules";
import { getQueryData } from "@/hooks/getQueryData";

import { AskAgainButton } from "../AskAgainButton";
import { useDateRequest } from "../useDateRequest";
import { useReplaceScreen } from "../useReplaceScreen";
import type { DateView } from "./DateView";

/** The request outlives a released table, so its state decides the next step. */
export function ReleasedDateStep({ plannedDate, nowMs }: DateView): ReactElement | null {
  const replaceScreen = useReplaceScreen();
  const { requestId } = plannedDate;
  const request = getQueryData(useDateRequest(requestId));
  if (request === null) {
    return null;
  }
  const { dateId } = request;

  if (!request.isLive || getEffectiveRequestStatus(request, nowMs) === "expired") {
    return <AskAgainButton participants={plannedDate} endedRequestId={requestId} />;
  }
  if (dateId !== null && dateId !== plannedDate.id) {
    return <Button label="See your new table" onPress={() => replaceScreen("DateDetail", { dateId })} />;
  }
  return <Button label="Pick another table" onPress={() => replaceScreen("VenuePicker", { requestId })} />;
}
