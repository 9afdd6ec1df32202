import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { useShowToast } from "@/contexts/ToastContext";
import type { Submission } from "@/domain/models/review";
import { useAction } from "@/hooks/useAction";
import { playSuccessHaptic } from "@/services/haptics";

import { DecisionButtons } from "./DecisionButtons";

interface SubmissionDecisionProps {
  submission: Submission;
}

export function SubmissionDecision({ submission }: SubmissionDecisionProps): ReactElement {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const approveSubmission = useAction("approveSubmission");
  const revision = { submissionId: submission.id, revisionId: submission.revisionId };

  function handleApproved(): void {
    playSuccessHaptic();
    showToast("Approved.");
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <DecisionButtons
      secondaryButton={{
        label: "Reject",
        onPress: () => navigation.navigate("RejectSubmission", { ...revision, kind: submission.kind }),
      }}
      mainButton={{
        label: "Approve",
        isPending: approveSubmission.isPending,
        onPress: () => approveSubmission.runAction(revision, { onSuccess: handleApproved }),
      }}
      error={approveSubmission.error}
    />
  );
}
