import { type ReactElement, useState } from "react";

import { EmptyState } from "@/components/EmptyState";
import { EmptyTrayIllustration } from "@/components/illustrations/EmptyTrayIllustration";
import { ListSkeleton } from "@/components/ListSkeleton";
import { QueryList } from "@/components/QueryList";
import { Screen } from "@/components/Screen";
import { SegmentedControl } from "@/components/SegmentedControl";
import type { SubmissionKind } from "@/domain/models/review";
import type { ReviewStatus } from "@/domain/models/venue";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { buildSubmissionsQuery } from "@/services/queries/reviewQueries";

import { QueueHeader } from "./QueueHeader";
import { SubmissionCard } from "./SubmissionCard";

const STATUS_OPTIONS: { value: ReviewStatus; label: string }[] = [
  { value: "pending", label: "Waiting" },
  { value: "approved", label: "Approved" },
  { value: "rejected", label: "Rejected" },
];

const EMPTY_TEXTS: Record<ReviewStatus, { title: string; message: string }> = {
  pending: { title: "All caught up", message: "Anything new or edited appears here, oldest first." },
  approved: { title: "Nothing approved yet", message: "What you and other reviewers approve is kept here." },
  rejected: { title: "Nothing rejected", message: "A rejection stays here until its owner sends a new version." },
};

interface SubmissionQueueProps {
  kind: SubmissionKind;
  title: string;
}

export function SubmissionQueue({ kind, title }: SubmissionQueueProps): ReactElement {
  const [reviewStatus, setReviewStatus] = useState<ReviewStatus>("pending");
  const pendingSubmissions = usePagedQuery(buildSubmissionsQuery(kind, "pending"));
  const submissions = usePagedQuery(buildSubmissionsQuery(kind, reviewStatus));

  return (
    <Screen header={<QueueHeader title={title} queue={pendingSubmissions} />} isScrollable={false}>
      <QueryList
        query={submissions}
        header={<SegmentedControl options={STATUS_OPTIONS} selectedValue={reviewStatus} onChange={setReviewStatus} />}
        renderItem={(submission) => <SubmissionCard submission={submission} />}
        getItemKey={({ id }) => id}
        skeleton={<ListSkeleton leading="thumbnail" />}
        emptyState={<EmptyState illustration={<EmptyTrayIllustration />} {...EMPTY_TEXTS[reviewStatus]} />}
      />
    </Screen>
  );
}
