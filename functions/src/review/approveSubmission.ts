import type { Transaction } from "firebase-admin/firestore";

import type { ActionInput } from "../../../domain/actions";
import { getCellId } from "../../../domain/geoCells";
import type { Submission } from "../../../domain/models/review";
import type { User } from "../../../domain/models/user";
import type { ListingState } from "../../../domain/models/venue";
import { applyStatusEffects } from "../account/applyStatusEffects";
import { updateVenueIndex } from "../booking/updateVenueIndex";
import type { ActionContext } from "../core/context";
import { requireData } from "../core/documents";
import { createNotifications } from "../notifications/createNotifications";
import { deleteUnusedCovers } from "../partners/venueCovers";
import { findUndecidedSubmission } from "./findUndecidedSubmission";
import { logReviewAction } from "./logReviewAction";

/** Copies the submitted content to the document that members read. It reads, so call it before any other write. */
async function publishContent(
  context: ActionContext,
  transaction: Transaction,
  { id, kind, content }: Submission,
  owner: User,
): Promise<void> {
  const nowMs = context.clock.getCurrentTimeMs();
  const state: ListingState = { reviewStatus: "approved", rejectReason: null, isListed: owner.status === "active" };

  switch (kind) {
    case "venue": {
      const venueRef = context.getCollection("venues").doc(id);
      const previousVenue = requireData(await transaction.get(venueRef));
      const venue = { ...previousVenue, ...content, ...state, cellId: getCellId(content) };
      transaction.set(venueRef, venue);
      updateVenueIndex(context, transaction, venue, previousVenue.cellId);
      return;
    }
    case "coach":
      transaction.update(context.getCollection("coaches").doc(id), { ...content, ...state });
      // The coach's articles are updated after the commit. The deadline makes that step survive a crash.
      transaction.update(context.getCollection("users").doc(owner.id), { statusEffectsDueAt: nowMs });
      return;
    case "article": {
      const articleRef = context.getCollection("articles").doc(id);
      const { publishedAt } = requireData(await transaction.get(articleRef));
      const coach = requireData(await transaction.get(context.getCollection("coaches").doc(owner.id)));
      const isListed = state.isListed && coach.isListed;
      transaction.update(articleRef, { ...content, ...state, isListed, publishedAt: publishedAt ?? nowMs });
    }
  }
}

export async function approveSubmission(
  context: ActionContext,
  input: ActionInput<"approveSubmission">,
): Promise<void> {
  const { submissionId: targetId, revisionId } = input;

  const change = await context.firestore.runTransaction(async (transaction) => {
    const undecided = await findUndecidedSubmission(context, transaction, { ...input, reviewStatus: "approved" });
    if (undecided === null) {
      return null;
    }
    const { submission, owner } = undecided;
    const next = { ...submission, reviewStatus: "approved", approvedContent: submission.content } as Submission;

    await publishContent(context, transaction, submission, owner);
    transaction.set(context.getCollection("submissions").doc(targetId), next);
    logReviewAction(context, transaction, { action: "approve", subjectUserId: owner.id, targetId, revisionId });
    createNotifications(context, transaction, [owner.id], { type: "reviewApproved", targetId });
    return { previous: submission, next };
  });

  if (change?.next.kind === "venue") {
    await deleteUnusedCovers(context, change);
  }
  if (change?.next.kind === "coach") {
    await applyStatusEffects(context, change.next.ownerId);
  }
}
