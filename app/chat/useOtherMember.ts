import { useSession } from "@/contexts/SessionContext";
import { getOtherNameAsObject, isFormerMember } from "@/domain/formerMembers";
import type { Conversation } from "@/domain/models/conversation";
import { getFirstName, getOtherUserId } from "@/domain/participants";

interface OtherMember {
  otherUserId: string;
  /** Null once the member has requested deletion, because their summary is gone. */
  avatarUserId: string | null;
  firstName: string;
  /** The name for the middle or end of a sentence. */
  objectName: string;
}

export function useOtherMember(conversation: Conversation): OtherMember {
  const { userId } = useSession();
  const otherUserId = getOtherUserId(conversation, userId);
  return {
    otherUserId,
    avatarUserId: isFormerMember(conversation, otherUserId) ? null : otherUserId,
    firstName: getFirstName(conversation, otherUserId),
    objectName: getOtherNameAsObject(conversation, userId),
  };
}
