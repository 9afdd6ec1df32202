import type { Transaction } from "firebase-admin/firestore";

import { getReadMarkerId } from "../../../domain/chat";
import type { Conversation, Message } from "../../../domain/models/conversation";
import type { UserNotification } from "../../../domain/models/notification";
import { getOtherUserId } from "../../../domain/participants";
import { getActiveUser } from "../core/activeUsers";
import type { ServerContext } from "../core/context";

/**
 * Returns the notification to store for `message`, or null if its recipient has read it or has been notified of it.
 * A recipient has one notification document for each conversation. Its `createdAt` is the `sentAt` of the newest
 * message that it has announced, so a repeated or late trigger changes nothing.
 */
export async function getDueNotification(
  context: ServerContext,
  transaction: Transaction,
  conversation: Conversation,
  message: Message,
): Promise<UserNotification | null> {
  if (!conversation.open || message.unsent) {
    return null;
  }
  const userId = getOtherUserId(conversation, message.senderId);
  const id = `messages_${conversation.id}_${conversation.memberIds.indexOf(userId)}`;

  const [recipient, readMarker, notification] = await Promise.all([
    getActiveUser(context, transaction, userId),
    transaction.get(context.getCollection("readMarkers").doc(getReadMarkerId(conversation.id, userId))),
    transaction.get(context.getCollection("notifications").doc(id)),
  ]);
  const knownUntil = Math.max(readMarker.data()?.readAt ?? 0, notification.data()?.createdAt ?? 0);
  if (recipient === null || message.sentAt <= knownUntil) {
    return null;
  }
  return {
    id,
    userId,
    type: "messageReceived",
    targetId: conversation.id,
    isRead: false,
    createdAt: message.sentAt,
    emailDueAt: null,
  };
}
