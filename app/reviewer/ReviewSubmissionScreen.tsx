import type { ReactElement } from "react";

import { QueryScreen } from "@/components/QueryScreen";
import { useRequiredDocument } from "@/hooks/useRequiredDocument";

import type { ScreenProps } from "../navigation/routes";
import { SubmissionReview } from "./SubmissionReview";

export function ReviewSubmissionScreen({ route }: ScreenProps<"ReviewSubmission">): ReactElement {
  const submissionQuery = useRequiredDocument("submissions", route.params.submissionId);
  const isCached = submissionQuery.status === "ready" && submissionQuery.isCached;

  return (
    <QueryScreen title="Review" query={submissionQuery}>
      {(submission) => <SubmissionReview key={String(isCached)} submission={submission} isCached={isCached} />}
    </QueryScreen>
  );
}
