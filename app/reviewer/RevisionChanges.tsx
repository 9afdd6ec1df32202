import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import type { Submission } from "@/domain/models/review";

import { CoverChangeView } from "./CoverChangeView";
import { FieldChangeView } from "./FieldChangeView";
import { listRevisionChanges } from "./listRevisionChanges";

interface RevisionChangesProps {
  submission: Submission;
}

/** Renders nothing unless the submission is an edit of an approved version. */
export function RevisionChanges({ submission }: RevisionChangesProps): ReactElement | null {
  if (submission.approvedContent === null || submission.reviewStatus === "approved") {
    return null;
  }
  return (
    <Card variant="highlighted">
      <AppText variant="subheading" role="heading">
        What changed
      </AppText>
      {listRevisionChanges(submission).map((change) => (
        <FieldChangeView key={change.label} change={change} />
      ))}
      {submission.kind === "venue" && <CoverChangeView submission={submission} />}
    </Card>
  );
}
