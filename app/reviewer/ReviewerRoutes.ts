import type { SubmissionKind } from "@/domain/models/review";

export interface ReviewerRoutes {
  ReviewerTabs: undefined;
  ReviewSubmission: { submissionId: string };
  RejectSubmission: { submissionId: string; revisionId: string; kind: SubmissionKind };
  ReviewReport: { reportId: string };
  SuspendUser: { userId: string; displayName: string; reportId: string | null };
  SuspendedUsers: undefined;
}
