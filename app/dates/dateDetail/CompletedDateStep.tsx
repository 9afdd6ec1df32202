import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { getFeedbackId } from "@/domain/models/feedback";
import { useDocument } from "@/hooks/useDocument";

import { AskAgainButton } from "../AskAgainButton";
import type { DateView } from "./DateView";

export function CompletedDateStep({ plannedDate, userId }: DateView): ReactElement {
  const navigation = useNavigation();
  const { id: dateId, requestId } = plannedDate;
  const feedback = useDocument("feedback", getFeedbackId(dateId, userId));
  const needsFeedback = feedback.status === "ready" && feedback.data === null;

  return (
    <>
      <Button
        label={needsFeedback ? "Give feedback" : "Your feedback"}
        variant={needsFeedback ? "primary" : "text"}
        onPress={() => navigation.navigate("Feedback", { dateId })}
      />
      <AskAgainButton
        participants={plannedDate}
        endedRequestId={requestId}
        variant={needsFeedback ? "secondary" : "primary"}
      />
    </>
  );
}
