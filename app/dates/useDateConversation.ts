import { useSession } from "@/contexts/SessionContext";
import { isFormerMember } from "@/domain/formerMembers";
import type { Conversation } from "@/domain/models/conversation";
import type { PlannedDate } from "@/domain/models/plannedDate";
import { getOtherUserId } from "@/domain/participants";
import { getQueryData } from "@/hooks/getQueryData";
import { useQuery } from "@/hooks/useQuery";
import { buildConversationsQuery } from "@/services/queries/chatQueries";
import { buildDateConversationQuery } from "@/services/queries/dateQueries";

/** The pair's conversation. It refers only to their first date, so a later date finds it in the chat list. */
export function useDateConversation(plannedDate: PlannedDate): Conversation | undefined {
  const { userId } = useSession();
  const otherUserId = getOtherUserId(plannedDate, userId);
  const dateConversations = getQueryData(useQuery(buildDateConversationQuery(userId, plannedDate.id)));
  // Erased members share one id, which cannot identify a conversation.
  const needsList = dateConversations?.length === 0 && !isFormerMember(plannedDate, otherUserId);
  const listedConversations = getQueryData(useQuery(needsList ? buildConversationsQuery(userId) : null));

  return dateConversations?.[0] ?? listedConversations?.find(({ memberIds }) => memberIds.includes(otherUserId));
}
