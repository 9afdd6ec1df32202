import type { Transaction } from "firebase-admin/firestore";

import type { ReviewLogEntry } from "../../../domain/models/review";
import type { ActionContext } from "../core/context";

type LoggedFields = Pick<ReviewLogEntry, "action" | "subjectUserId" | "targetId"> &
  Partial<Pick<ReviewLogEntry, "revisionId" | "reason">>;

/** Records a reviewer's action in the transaction that applies it. */
export function logReviewAction(context: ActionContext, transaction: Transaction, fields: LoggedFields): void {
  const entryRef = context.getCollection("reviewLog").doc();

  transaction.create(entryRef, {
    id: entryRef.id,
    reviewerId: context.userId,
    revisionId: null,
    reason: null,
    createdAt: context.clock.getCurrentTimeMs(),
    ...fields,
  });
}
