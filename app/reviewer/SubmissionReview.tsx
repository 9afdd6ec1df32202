import { type ReactElement, useState } from "react";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import type { Submission } from "@/domain/models/review";

import { CoachOverview } from "../community/CoachOverview";
import { RejectReasonNotice } from "../submissions/RejectReasonNotice";
import { ArticleReview } from "./ArticleReview";
import { RevisionChanges } from "./RevisionChanges";
import { SubmissionBadges } from "./SubmissionBadges";
import { SubmissionDecision } from "./SubmissionDecision";
import { SuspendOwnerRow } from "./SuspendOwnerRow";
import { useSuspension } from "./useSuspension";
import { VenueReview } from "./VenueReview";

interface SubmissionReviewProps {
  submission: Submission;
  /** A cached submission can be outdated, so it cannot be decided. */
  isCached: boolean;
}

/** If the owner edits the submission while it is open, the reviewer must start again before they can decide. */
export function SubmissionReview({ submission, isCached }: SubmissionReviewProps): ReactElement {
  const [seenRevisionId, setSeenRevisionId] = useState(submission.revisionId);
  const isOwnerSuspended = useSuspension(submission.ownerId) !== null;

  function renderFooter(): ReactElement {
    if (isCached) {
      return <Notice icon="sync-outline" message="This is a saved copy. You can decide once it’s up to date." />;
    }
    if (submission.revisionId !== seenRevisionId) {
      return (
        <>
          <Notice tone="primary" icon="create-outline" message="This was edited after you opened it." />
          <Button label="Read the new version" onPress={() => setSeenRevisionId(submission.revisionId)} />
        </>
      );
    }
    return <SubmissionDecision submission={submission} />;
  }

  return (
    // The key scrolls a newly acknowledged revision back to its top.
    <Screen
      key={seenRevisionId}
      title={`Review ${submission.kind}`}
      footer={submission.reviewStatus === "pending" && renderFooter()}
    >
      <SubmissionBadges submission={submission} />
      {isOwnerSuspended && (
        <Notice
          tone="danger"
          icon="lock-closed-outline"
          message="This account is suspended, so members can’t see it."
        />
      )}
      <RejectReasonNotice rejectReason={submission.rejectReason} />
      <RevisionChanges submission={submission} />
      {submission.kind === "venue" && <VenueReview submission={submission} />}
      {submission.kind === "coach" && <CoachOverview details={submission.content} />}
      {submission.kind === "article" && <ArticleReview submission={submission} />}
      {!isOwnerSuspended && <SuspendOwnerRow submission={submission} />}
    </Screen>
  );
}
