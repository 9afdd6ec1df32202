import type { Conversation, Message } from "@/domain/models/conversation";
import { MINUTE_MS } from "@/domain/time";
import type { OutboxEntry } from "@/services/outbox/outboxStorage";

import { isSameLocalDay } from "./isSameLocalDay";

/** Messages that are less than this far apart form a group, below which one time or status is shown. */
const GROUP_INTERVAL_MS = 10 * MINUTE_MS;

type StoredMessage = Omit<Message, "conversationId">;

export interface ThreadMessage extends StoredMessage {
  status: OutboxEntry["status"] | "sent";
}

export interface ThreadRow {
  message: ThreadMessage;
  isFirstOfDay: boolean;
  isLastOfGroup: boolean;
  hasNewSender: boolean;
}

/** Applies the conversation's preview to cached `messages`, because the chat list is refreshed more often than a thread. */
export function applyLastMessage(messages: StoredMessage[], { lastMessage }: Conversation): StoredMessage[] {
  if (lastMessage === null) {
    return messages;
  }
  const otherMessages = messages.filter(({ id }) => id !== lastMessage.id);
  return [lastMessage, ...otherMessages].sort((left, right) => right.sentAt - left.sentAt);
}

/** Returns the thread, newest first. A listener includes a write in flight, so an outbox entry replaces its message. */
export function mergeOutboxEntries(messages: StoredMessage[], entries: OutboxEntry[], userId: string): ThreadMessage[] {
  const undeliveredMessages = entries.map(({ id, body, queuedAt, status }): ThreadMessage => ({
    id,
    body,
    status,
    senderId: userId,
    sentAt: queuedAt,
    unsent: false,
  }));
  const sentMessages = messages
    .filter((message) => !entries.some(({ id }) => id === message.id))
    .map((message): ThreadMessage => ({ ...message, status: "sent" }));
  return [...undeliveredMessages.reverse(), ...sentMessages];
}

function isSameGroup(older: ThreadMessage, newer: ThreadMessage): boolean {
  const isCloseInTime = newer.sentAt - older.sentAt < GROUP_INTERVAL_MS && isSameLocalDay(older.sentAt, newer.sentAt);
  return isCloseInTime && older.status === newer.status;
}

/** `messages` and the result are newest first. */
export function buildThreadRows(messages: ThreadMessage[]): ThreadRow[] {
  return messages.map((message, index) => {
    const newerMessage = messages[index - 1];
    const olderMessage = messages[index + 1];
    return {
      message,
      isFirstOfDay: olderMessage === undefined || !isSameLocalDay(olderMessage.sentAt, message.sentAt),
      hasNewSender: olderMessage?.senderId !== message.senderId,
      isLastOfGroup: newerMessage === undefined || !isSameGroup(message, newerMessage),
    };
  });
}
