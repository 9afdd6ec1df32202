import { useSession } from "@/contexts/SessionContext";
import type { Conversation } from "@/domain/models/conversation";
import { getQueryData } from "@/hooks/getQueryData";
import type { QueryState } from "@/hooks/useCachedSource";
import { useQuery } from "@/hooks/useQuery";
import { useRequiredDocument } from "@/hooks/useRequiredDocument";
import { buildConversationsQuery } from "@/services/queries/chatQueries";

/** Prefers the copy in the chat list, which is stored even if the thread was never opened. */
export function useConversation(conversationId: string): QueryState<Conversation> {
  const list = useQuery(buildConversationsQuery(useSession().userId));
  const listedConversation = getQueryData(list)?.find(({ id }) => id === conversationId);
  const document = useRequiredDocument("conversations", listedConversation === undefined ? conversationId : null);

  return list.status === "ready" && listedConversation !== undefined ? { ...list, data: listedConversation } : document;
}
