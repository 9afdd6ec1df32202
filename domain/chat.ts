import type { Conversation, ReadMarker } from "./models/conversation";

/** In UTF-16 code units, which both `String.length` and `size()` in firestore.rules count. Most emoji are two. */
export const MAX_MESSAGE_LENGTH = 2000;

export function getReadMarkerId(conversationId: string, userId: string): string {
  return `${conversationId}_${userId}`;
}

export function hasUnreadMessage(
  { open, lastMessage }: Conversation,
  userId: string,
  readMarker: ReadMarker | null,
): boolean {
  return (
    open && lastMessage !== null && lastMessage.senderId !== userId && lastMessage.sentAt > (readMarker?.readAt ?? 0)
  );
}
