import { useSession } from "@/contexts/SessionContext";
import { getQueryData } from "@/hooks/getQueryData";
import { useQuery } from "@/hooks/useQuery";
import { buildClosedConversationsQuery, buildUnreadMarkersQuery } from "@/services/queries/chatQueries";

/** Counts the open conversations with an unread message. Conversations that the member has read cost no reads. */
export function useUnreadChatCount(): number {
  const { userId } = useSession();
  const markers = getQueryData(useQuery(buildUnreadMarkersQuery(userId))) ?? [];
  const unreadIds = markers.map(({ conversationId }) => conversationId);
  const closedSpec = unreadIds.length === 0 ? null : buildClosedConversationsQuery(userId, unreadIds);
  const closedConversations = getQueryData(useQuery(closedSpec)) ?? [];

  return unreadIds.length - closedConversations.length;
}
