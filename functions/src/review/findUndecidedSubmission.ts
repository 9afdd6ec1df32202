import type { Transaction } from "firebase-admin/firestore";

import { ActionError } from "../../../domain/ActionError";
import type { Submission } from "../../../domain/models/review";
import type { User } from "../../../domain/models/user";
import type { ActionContext } from "../core/context";
import { requireData } from "../core/documents";
import { assertNotInvolved } from "./assertNotInvolved";

interface Decision {
  submissionId: string;
  revisionId: string;
  reviewStatus: "approved" | "rejected";
}

/** Returns the pending revision that `decision` names, or null if that revision already has this decision. */
export async function findUndecidedSubmission(
  context: ActionContext,
  transaction: Transaction,
  { submissionId, revisionId, reviewStatus }: Decision,
): Promise<{ submission: Submission; owner: User } | null> {
  const submission = requireData(await transaction.get(context.getCollection("submissions").doc(submissionId)));
  const owner = requireData(await transaction.get(context.getCollection("users").doc(submission.ownerId)));

  assertNotInvolved(context, [owner.id]);
  if (submission.revisionId !== revisionId) {
    throw new ActionError("revisionChanged", `revisionId=${revisionId} of submissionId=${submissionId} was replaced`);
  }
  if (submission.reviewStatus === reviewStatus) {
    return null;
  }
  if (submission.reviewStatus !== "pending" || owner.status === "deleting") {
    const state = `reviewStatus=${submission.reviewStatus}, owner status=${owner.status}`;
    throw new ActionError("alreadyDecided", `submissionId=${submissionId} cannot be decided: ${state}`);
  }
  return { submission, owner };
}
