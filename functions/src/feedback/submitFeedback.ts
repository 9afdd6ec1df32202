import type { Transaction } from "firebase-admin/firestore";

import { ActionError } from "../../../domain/ActionError";
import type { ActionInput, ActionOutput } from "../../../domain/actions";
import { acceptsFeedback, type Feedback, getFeedbackId } from "../../../domain/models/feedback";
import { getOtherUserId } from "../../../domain/participants";
import { inferRatingPreferences, mergePreferences } from "../../../domain/preferenceMemory";
import { applyMeetingAnswer, loadCompletion } from "../booking/completeDate";
import { getMemberDate } from "../booking/dateDocuments";
import { assertCallerActive } from "../core/activeUsers";
import type { ActionContext } from "../core/context";
import { requireData } from "../core/documents";
import { getCallerPreferences, saveCallerPreferences } from "./preferenceMemories";
import { updateMemoryFromNotes } from "./updateMemoryFromNotes";

type Answers = Pick<Feedback, "dateId" | "met" | "rating" | "again" | "notes">;

interface SaveResult {
  feedback: Feedback;
  /** False if the caller had already given feedback on the date, in which case nothing was written. */
  isCreated: boolean;
}

async function saveFeedback(context: ActionContext, transaction: Transaction, answers: Answers): Promise<SaveResult> {
  const { userId } = context;
  const feedbackRef = context.getCollection("feedback").doc(getFeedbackId(answers.dateId, userId));
  const plannedDate = await getMemberDate(context, transaction, answers.dateId);
  const storedFeedback = (await transaction.get(feedbackRef)).data();
  if (storedFeedback !== undefined) {
    return { feedback: storedFeedback, isCreated: false };
  }
  if (!acceptsFeedback(plannedDate)) {
    throw new ActionError(
      "feedbackNotOpen",
      `dateId=${answers.dateId} accepts no feedback: status=${plannedDate.status}`,
    );
  }

  await assertCallerActive(context, transaction);
  const completion = await loadCompletion(context, transaction, plannedDate);
  const summaries = context.getCollection("profileSummaries");
  const ownSummary = requireData(await transaction.get(summaries.doc(userId)));
  const otherSummary = (await transaction.get(summaries.doc(getOtherUserId(plannedDate, userId)))).data();
  const preferences = await getCallerPreferences(context, transaction);

  const feedback: Feedback = { ...answers, userId, createdAt: context.clock.getCurrentTimeMs() };
  applyMeetingAnswer(context, transaction, completion, answers.met);
  transaction.create(feedbackRef, feedback);
  if (answers.met && otherSummary !== undefined) {
    const ratingPreferences = inferRatingPreferences(answers, ownSummary, otherSummary);
    saveCallerPreferences(context, transaction, mergePreferences(preferences, ratingPreferences));
  }
  return { feedback, isCreated: true };
}

/** Stores the caller's feedback, completes the date and updates their preference memory. A later submission is ignored. */
export async function submitFeedback(
  context: ActionContext,
  input: ActionInput<"submitFeedback">,
): Promise<ActionOutput<"submitFeedback">> {
  const answers = input.met ? input : { ...input, rating: null, again: null };

  const { feedback, isCreated } = await context.firestore.runTransaction((transaction) =>
    saveFeedback(context, transaction, answers),
  );
  if (isCreated && answers.met && answers.notes !== "") {
    await updateMemoryFromNotes(context, answers.notes);
  }
  return { feedback };
}
