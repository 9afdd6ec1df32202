import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import type { Submission } from "@/domain/models/review";

const EDIT_LABELS = { venue: "Edit listing", coach: "Edit profile", article: "Edit article" };

interface EditSubmissionButtonProps {
  submission: Submission;
  onPress: () => void;
}

export function EditSubmissionButton({ submission, onPress }: EditSubmissionButtonProps): ReactElement {
  const label = submission.reviewStatus === "rejected" ? "Edit and resend" : EDIT_LABELS[submission.kind];

  return <Button label={label} icon="create-outline" onPress={onPress} />;
}
