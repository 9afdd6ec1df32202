import type { Transaction } from "firebase-admin/firestore";

import type { Pair } from "../../../domain/models/pair";
import type { PlannedDate } from "../../../domain/models/plannedDate";
import { isConversationAllowed, isPairBlocked } from "../../../domain/pairs";
import type { ActionContext, ServerContext } from "../core/context";
import { createNotifications } from "../notifications/createNotifications";
import { createConversation, updateConversation } from "../pairs/conversations";
import { savePair } from "../pairs/pairs";
import { endRequest, type LiveRequest } from "../requests/requestTransitions";
import { loadDateRequest } from "./dateDocuments";

/** A checked-in or completed date, with everything that `completeDate` and `applyMeetingAnswer` must have read. */
interface Completion extends LiveRequest {
  plannedDate: PlannedDate;
  activeUserIds: string[];
  /** True if either member has requested deletion or has been erased. */
  hasDeletedMember: boolean;
}

export async function loadCompletion(
  context: ServerContext,
  transaction: Transaction,
  plannedDate: PlannedDate,
): Promise<Completion> {
  const userRefs = plannedDate.memberIds.map((userId) => context.getCollection("users").doc(userId));
  const [liveRequest, userSnapshots] = await Promise.all([
    loadDateRequest(context, transaction, plannedDate),
    transaction.getAll(...userRefs),
  ]);
  return {
    ...liveRequest,
    plannedDate,
    activeUserIds: userSnapshots.filter((snapshot) => snapshot.data()?.status === "active").map(({ id }) => id),
    hasDeletedMember: userSnapshots.some((snapshot) => !snapshot.exists || snapshot.data()?.status === "deleting"),
  };
}

function areBothMembersActive({ activeUserIds, plannedDate }: Completion): boolean {
  return activeUserIds.length === plannedDate.memberIds.length;
}

/**
 * Creates or reopens the conversation, and returns the pair with photo access. A block or a deletion prevents both.
 * While a member is suspended the conversation stays closed, for `restoreConversation` to open.
 */
function recordMeeting(context: ServerContext, transaction: Transaction, completion: Completion): Pair {
  if (isPairBlocked(completion.pair) || completion.hasDeletedMember) {
    return completion.pair;
  }
  const pair = { ...completion.pair, hasMet: true };
  if (!isConversationAllowed(pair)) {
    return pair;
  }

  const open = areBothMembersActive(completion);
  if (pair.conversationId === null) {
    return { ...pair, conversationId: createConversation(context, transaction, completion.plannedDate, { open }) };
  }
  updateConversation(context, transaction, pair, { open });
  return pair;
}

/** Completes a checked-in date. `completedBy` is the member whose feedback caused it. */
export function completeDate(
  context: ServerContext,
  transaction: Transaction,
  completion: Completion,
  completedBy: string | null,
): void {
  const { plannedDate, request, activeUserIds } = completion;
  const notifiedUserIds = activeUserIds.filter((userId) => userId !== completedBy);
  const pair = recordMeeting(context, transaction, completion);

  transaction.update(context.getCollection("dates").doc(plannedDate.id), { status: "completed", deadlineAt: null });
  endRequest(context, transaction, { request, pair }, { status: "accepted", refundedUserIds: [] });
  createNotifications(context, transaction, notifiedUserIds, { type: "dateCompleted", targetId: plannedDate.id });
}

/** Closes the conversation permanently and returns the saved pair. A deletion has already closed it. */
function denyMeeting(context: ServerContext, transaction: Transaction, completion: Completion): Pair {
  if (completion.hasDeletedMember) {
    return completion.pair;
  }
  const pair = { ...completion.pair, isMeetingDenied: true };
  savePair(context, transaction, pair);
  updateConversation(context, transaction, pair, { open: false });
  return pair;
}

/** Applies the `met` answer of the caller's feedback, and completes the date if it is still checked in. */
export function applyMeetingAnswer(
  context: ActionContext,
  transaction: Transaction,
  completion: Completion,
  met: boolean,
): void {
  const pair = met ? completion.pair : denyMeeting(context, transaction, completion);
  if (completion.plannedDate.status === "checkedIn") {
    completeDate(context, transaction, { ...completion, pair }, context.userId);
  }
}
