import type { Submission, SubmissionKind } from "@/domain/models/review";
import type { QueryState } from "@/hooks/useCachedSource";
import { useRequiredDocument } from "@/hooks/useRequiredDocument";

/** A submission has the id of its venue, coach or article, so the caller knows its kind. */
export function useSubmission<Kind extends SubmissionKind>(
  submissionId: string | null,
): QueryState<Extract<Submission, { kind: Kind }>> {
  return useRequiredDocument("submissions", submissionId) as QueryState<Extract<Submission, { kind: Kind }>>;
}
