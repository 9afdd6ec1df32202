import { randomUUID } from "node:crypto";

import type { Transaction } from "firebase-admin/firestore";

import { ActionError } from "../../../domain/ActionError";
import {
  listChangedFields,
  type Submission,
  type SubmissionKind,
  type SubmissionOf,
} from "../../../domain/models/review";
import { assertCallerActive } from "../core/activeUsers";
import type { ActionContext } from "../core/context";

type SubmissionByKind = { [Kind in SubmissionKind]: Extract<Submission, { kind: Kind }> };

/** Returns null if the submission does not exist. Throws unless the caller is still active and owns it. */
export async function findOwnSubmission<Kind extends SubmissionKind>(
  context: ActionContext,
  transaction: Transaction,
  { id, kind }: { id: string; kind: Kind },
): Promise<SubmissionByKind[Kind] | null> {
  await assertCallerActive(context, transaction);
  const submission = (await transaction.get(context.getCollection("submissions").doc(id))).data();
  if (submission === undefined) {
    return null;
  }
  if (submission.ownerId !== context.userId || submission.kind !== kind) {
    throw new ActionError("permissionDenied", `submissionId=${id} is not a ${kind} of userId=${context.userId}`);
  }
  return submission as SubmissionByKind[Kind];
}

/**
 * Returns the caller's submission with `content` as its latest revision. Content that is already pending changes
 * nothing, and content that equals the approved version needs no review.
 */
export function buildRevision<Kind extends SubmissionKind, Content extends object>(
  context: ActionContext,
  previous: SubmissionOf<Kind, Content> | null,
  { id, kind, content }: { id: string; kind: Kind; content: Content },
): SubmissionOf<Kind, Content> {
  const isPending = previous?.reviewStatus === "pending";
  if (isPending && listChangedFields(previous.content, content).length === 0) {
    return previous;
  }

  const approvedContent = previous?.approvedContent ?? null;
  const isApproved = approvedContent !== null && listChangedFields(approvedContent, content).length === 0;
  return {
    id,
    kind,
    ownerId: context.userId,
    revisionId: randomUUID(),
    content,
    approvedContent,
    reviewStatus: isApproved ? "approved" : "pending",
    rejectReason: null,
    submittedAt: isPending ? previous.submittedAt : context.clock.getCurrentTimeMs(),
  };
}
