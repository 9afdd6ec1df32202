import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Column } from "@/components/Column";
import { IconTile } from "@/components/IconTile";
import { Row } from "@/components/Row";
import { TONE_COLORS } from "@/constants/tones";
import type { Submission } from "@/domain/models/review";

import { PushPermissionPrompt } from "../notifications/PushPermissionPrompt";
import { describeSubmissionStatus } from "./describeSubmissionStatus";
import { DiscardRevisionButton } from "./DiscardRevisionButton";
import { RejectReasonNotice } from "./RejectReasonNotice";

interface SubmissionStatusCardProps {
  submission: Submission;
  /** Set for an article whose coach is not approved yet. */
  isAwaitingCoach?: boolean;
}

function describeVisibility({ reviewStatus, approvedContent }: Submission, isAwaitingCoach: boolean): string {
  if (approvedContent === null) {
    return reviewStatus === "rejected"
      ? "Edit it and send it again."
      : "Members can’t see it yet. We’ll let you know as soon as it’s been read.";
  }
  if (isAwaitingCoach) {
    return "It goes live once your profile is approved too.";
  }
  return reviewStatus === "approved" ? "This is what members see." : "Members still see the approved version.";
}

/** Tells the owner where their submission stands, and what members see meanwhile. */
export function SubmissionStatusCard({ submission, isAwaitingCoach = false }: SubmissionStatusCardProps): ReactElement {
  const { label, tone, icon } = describeSubmissionStatus(submission);
  const color = TONE_COLORS[tone].foreground;
  const hasUnapprovedEdit = submission.approvedContent !== null && submission.reviewStatus !== "approved";

  return (
    <Card>
      <Row gap="md">
        <IconTile icon={icon} color={color} />
        <Column isFlexible>
          <AppText variant="bodyStrong" color={color}>
            {label}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {describeVisibility(submission, isAwaitingCoach)}
          </AppText>
        </Column>
      </Row>
      <RejectReasonNotice rejectReason={submission.rejectReason} />
      {hasUnapprovedEdit && <DiscardRevisionButton submissionId={submission.id} />}
      {submission.reviewStatus === "pending" && <PushPermissionPrompt label="Turn on alerts" />}
    </Card>
  );
}
