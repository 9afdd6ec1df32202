import { useSession } from "@/contexts/SessionContext";
import { hasUnreadMessage } from "@/domain/chat";
import { getQueryData } from "@/hooks/getQueryData";
import { useQuery } from "@/hooks/useQuery";
import { buildConversationsQuery, buildReadMarkersQuery } from "@/services/queries/chatQueries";

/** Counts the conversations with an unread message, on the first page of the chat list. */
export function useUnreadChatCount(): number {
  const { userId } = useSession();
  const conversations = getQueryData(useQuery(buildConversationsQuery(userId)));
  const readMarkers = getQueryData(useQuery(buildReadMarkersQuery(userId)));

  if (conversations === null || readMarkers === null) {
    return 0;
  }
  return conversations.filter((conversation) => {
    const readMarker = readMarkers.find(({ conversationId }) => conversationId === conversation.id);
    return hasUnreadMessage(conversation, userId, readMarker ?? null);
  }).length;
}
