import { object, string } from "yup";

import { type ActionDefinitions, idSchema } from "./actionDefinition";

export const MAX_REASON_LENGTH = 500;

export const decisionReasonSchema = string()
  .trim()
  .required("Give a reason.")
  .max(MAX_REASON_LENGTH, `Keep it under ${MAX_REASON_LENGTH} characters.`);

const revisionSchema = object({ submissionId: idSchema, revisionId: idSchema });

export const reviewActions = {
  approveSubmission: { audience: "reviewer", schema: revisionSchema },
  rejectSubmission: { audience: "reviewer", schema: revisionSchema.shape({ reason: decisionReasonSchema }) },
  dismissReport: { audience: "reviewer", schema: object({ reportId: idSchema }) },
  suspendUser: {
    audience: "reviewer",
    // `reportId` is the open report that the suspension marks `actioned`.
    schema: object({ userId: idSchema, reportId: idSchema.nullable(), reason: decisionReasonSchema }),
  },
  liftSuspension: { audience: "reviewer", schema: object({ userId: idSchema }) },
} satisfies ActionDefinitions;

export type ReviewErrorReason = "revisionChanged" | "alreadyDecided" | "conflictOfInterest" | "targetIsReviewer";
