import { useSession } from "@/contexts/SessionContext";
import type { Conversation } from "@/domain/models/conversation";
import { getFirstName, getOtherUserId } from "@/domain/participants";

interface OtherMember {
  otherUserId: string;
  /** Null once the member has requested deletion, because their summary is gone. */
  avatarUserId: string | null;
  firstName: string;
}

export function useOtherMember(conversation: Conversation): OtherMember {
  const otherUserId = getOtherUserId(conversation, useSession().userId);
  return {
    otherUserId,
    avatarUserId: otherUserId in conversation.firstNames ? otherUserId : null,
    firstName: getFirstName(conversation, otherUserId),
  };
}
