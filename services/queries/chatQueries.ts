import type { QuerySpec } from "../backend/Backend";

const CONVERSATION_PAGE_SIZE = 30;
const MESSAGE_PAGE_SIZE = 50;
const MAX_IN_FILTER_SIZE = 30;

export function buildConversationsQuery(userId: string): QuerySpec<"conversations"> {
  return {
    collection: "conversations",
    filters: [["memberIds", "array-contains", userId]],
    orderBy: ["lastActivityAt", "desc"],
    limit: CONVERSATION_PAGE_SIZE,
  };
}

export function buildUnreadMarkersQuery(userId: string): QuerySpec<"readMarkers"> {
  return {
    collection: "readMarkers",
    filters: [
      ["userId", "==", userId],
      ["isUnread", "==", true],
    ],
    limit: MAX_IN_FILTER_SIZE,
  };
}

/** Selects those of `conversationIds` that are closed. */
export function buildClosedConversationsQuery(userId: string, conversationIds: string[]): QuerySpec<"conversations"> {
  return {
    collection: "conversations",
    filters: [
      ["memberIds", "array-contains", userId],
      ["id", "in", conversationIds],
      ["open", "==", false],
    ],
    limit: MAX_IN_FILTER_SIZE,
  };
}

/** Newest first. */
export function buildMessagesQuery(conversationId: string): QuerySpec<"messages"> {
  return {
    collection: "messages",
    filters: [["conversationId", "==", conversationId]],
    orderBy: ["sentAt", "desc"],
    limit: MESSAGE_PAGE_SIZE,
  };
}

/** A query, because the rules deny the direct read of a message that does not exist. */
export function buildMessageByIdQuery(conversationId: string, messageId: string): QuerySpec<"messages"> {
  return {
    collection: "messages",
    filters: [
      ["conversationId", "==", conversationId],
      ["id", "==", messageId],
    ],
    limit: 1,
  };
}

export function buildUnreadChatNotificationQuery(userId: string, conversationId: string): QuerySpec<"notifications"> {
  return {
    collection: "notifications",
    filters: [
      ["userId", "==", userId],
      ["targetId", "==", conversationId],
      ["isRead", "==", false],
    ],
    limit: 1,
  };
}
