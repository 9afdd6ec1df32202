import type { ColorName } from "@/constants/colors";
import type { Conversation } from "@/domain/models/conversation";
import { getOtherFirstName } from "@/domain/participants";
import type { OutboxEntry } from "@/services/outbox/outboxStorage";

/** Returns the second line of a row in the chat list. `lastOutboxEntry` is the member's newest undelivered message. */
export function getConversationPreview(
  conversation: Conversation,
  userId: string,
  lastOutboxEntry: OutboxEntry | undefined,
): { text: string; color: ColorName } {
  const { open, lastMessage } = conversation;
  if (lastOutboxEntry?.status === "failed") {
    return { text: `Not sent: ${lastOutboxEntry.body}`, color: "danger" };
  }
  if (!open) {
    return { text: "This chat is closed", color: "textMuted" };
  }
  if (lastOutboxEntry !== undefined) {
    return { text: `Waiting to send: ${lastOutboxEntry.body}`, color: "textMuted" };
  }
  if (lastMessage === null) {
    return { text: "You’ve met. Say hello", color: "accent" };
  }

  const isOwn = lastMessage.senderId === userId;
  if (lastMessage.unsent) {
    return { text: `${isOwn ? "You" : getOtherFirstName(conversation, userId)} unsent a message`, color: "textMuted" };
  }
  return { text: isOwn ? `You: ${lastMessage.body}` : lastMessage.body, color: "textMuted" };
}
