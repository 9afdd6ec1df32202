import { randomUUID } from "node:crypto";

import { ActionError } from "../../../domain/ActionError";
import type { ActionInput } from "../../../domain/actions";
import type { Submission } from "../../../domain/models/review";
import type { ActionContext } from "../core/context";
import { requireData } from "../core/documents";
import { deleteUnusedCovers } from "./venueCovers";

/** Drops the caller's pending or rejected edit of an approved listing or article. */
export async function discardRevision(
  context: ActionContext,
  { submissionId }: ActionInput<"discardRevision">,
): Promise<void> {
  const submissionRef = context.getCollection("submissions").doc(submissionId);

  const change = await context.firestore.runTransaction(async (transaction) => {
    const previous = requireData(await transaction.get(submissionRef));
    if (previous.ownerId !== context.userId) {
      throw new ActionError("permissionDenied", `userId=${context.userId} does not own submissionId=${submissionId}`);
    }
    if (previous.approvedContent === null) {
      throw new ActionError("notFound", `submissionId=${submissionId} has no approved version`);
    }

    const next = {
      ...previous,
      revisionId: randomUUID(),
      content: previous.approvedContent,
      reviewStatus: "approved",
      rejectReason: null,
    } as Submission;
    transaction.set(submissionRef, next);
    return { previous, next };
  });

  await deleteUnusedCovers(context, change);
}
