import type { Transaction } from "firebase-admin/firestore";

import { IS_EMAILED_BY_TYPE, type UserNotification } from "../../../domain/models/notification";
import type { ServerContext } from "../core/context";

/** Writes one notification for each of `userIds`, in the transaction of the state change that it announces. */
export function createNotifications(
  context: ServerContext,
  transaction: Transaction,
  userIds: string[],
  { type, targetId }: Pick<UserNotification, "type" | "targetId">,
): void {
  const createdAt = context.clock.getCurrentTimeMs();
  const emailDueAt = IS_EMAILED_BY_TYPE[type] ? createdAt : null;

  for (const userId of userIds) {
    const notificationRef = context.getCollection("notifications").doc();
    const id = notificationRef.id;
    transaction.create(notificationRef, { id, userId, type, targetId, isRead: false, createdAt, emailDueAt });
  }
}
