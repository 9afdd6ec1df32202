import { type ReactElement, useEffect, useState } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { EmptyTableIllustration } from "@/components/illustrations/EmptyTableIllustration";
import { QueryScreen } from "@/components/QueryScreen";
import { Screen } from "@/components/Screen";
import { useSession } from "@/contexts/SessionContext";
import type { FeedbackAnswers } from "@/domain/actions/feedbackActions";
import { getOtherNameAsObject } from "@/domain/formerMembers";
import { acceptsFeedback, type Feedback, getFeedbackId } from "@/domain/models/feedback";
import type { PlannedDate } from "@/domain/models/plannedDate";
import { combineQueries } from "@/hooks/combineQueries";
import { getQueryData } from "@/hooks/getQueryData";
import { useAction } from "@/hooks/useAction";
import { useDocument } from "@/hooks/useDocument";

import { OtherMemberHeader } from "../dates/OtherMemberHeader";
import { usePlannedDate } from "../dates/usePlannedDate";
import type { ScreenProps } from "../navigation/routes";
import { FeedbackForm } from "./FeedbackForm";
import { FeedbackSummary } from "./FeedbackSummary";

const TITLE = "How did it go?";

export function FeedbackScreen({ route, navigation }: ScreenProps<"Feedback">): ReactElement {
  const { dateId } = route.params;
  const { userId } = useSession();
  const query = combineQueries({
    plannedDate: usePlannedDate(dateId),
    storedFeedback: useDocument("feedback", getFeedbackId(dateId, userId)),
  });
  const submission = useAction("submitFeedback");
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [returnedFeedback, setReturnedFeedback] = useState<Feedback | null>(null);

  // Either can arrive first: the action's response also waits for the model to read the notes.
  const feedback = getQueryData(query)?.storedFeedback ?? returnedFeedback;
  const isRevealDue = hasSubmitted && feedback?.met === true;

  useEffect(() => {
    if (isRevealDue) {
      navigation.replace("PhotoReveal", { dateId });
    }
  }, [dateId, isRevealDue, navigation]);

  function submitAnswers(answers: FeedbackAnswers): void {
    setHasSubmitted(true);
    submission.runAction({ dateId, ...answers }, { onSuccess: (output) => setReturnedFeedback(output.feedback) });
  }

  function renderContent({ plannedDate }: { plannedDate: PlannedDate }): ReactElement {
    const header = <OtherMemberHeader title={TITLE} participants={plannedDate} closesOnBlock={false} />;
    const dateProps = { header, plannedDate, otherFirstName: getOtherNameAsObject(plannedDate, userId) };

    if (isRevealDue) {
      return <Screen />;
    }
    if (feedback !== null) {
      return <FeedbackSummary {...dateProps} feedback={feedback} />;
    }
    if (acceptsFeedback(plannedDate)) {
      return <FeedbackForm {...dateProps} onSubmit={submitAnswers} task={submission} />;
    }
    return (
      <Screen header={header}>
        <EmptyState
          illustration={<EmptyTableIllustration />}
          title="Nothing to tell yet"
          message="Feedback opens once you’ve both checked in at the table."
        >
          <Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <QueryScreen title={TITLE} query={query}>
      {renderContent}
    </QueryScreen>
  );
}
