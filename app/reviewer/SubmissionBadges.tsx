import type { ReactElement } from "react";

import { Badge } from "@/components/Badge";
import { Row } from "@/components/Row";
import type { Submission } from "@/domain/models/review";

import { describeSubmissionStatus } from "../submissions/describeSubmissionStatus";
import { WaitingBadge } from "./WaitingBadge";

interface SubmissionBadgesProps {
  submission: Submission;
}

export function SubmissionBadges({ submission }: SubmissionBadgesProps): ReactElement {
  return (
    <Row gap="xs" isWrapping>
      {submission.reviewStatus === "pending" ? (
        <>
          <Badge tone="accent" label={submission.approvedContent === null ? "New" : "Edit"} />
          <WaitingBadge queuedAt={submission.submittedAt} />
        </>
      ) : (
        <Badge {...describeSubmissionStatus(submission)} />
      )}
    </Row>
  );
}
