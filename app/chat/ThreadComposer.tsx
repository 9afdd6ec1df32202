import type { ReactElement } from "react";

import { MessageComposer } from "@/components/MessageComposer";
import { Notice } from "@/components/Notice";
import { useShowToast } from "@/contexts/ToastContext";
import { MAX_MESSAGE_LENGTH } from "@/domain/chat";
import type { Conversation } from "@/domain/models/conversation";

import { useOutbox } from "./OutboxContext";
import { useDraft } from "./useDraft";
import { useOtherMember } from "./useOtherMember";

// A longer name would wrap the placeholder on a small phone.
const MAX_PLACEHOLDER_NAME_LENGTH = 10;

interface ThreadComposerProps {
  conversation: Conversation;
  onQueued: () => void;
}

export function ThreadComposer({ conversation, onQueued }: ThreadComposerProps): ReactElement {
  const outbox = useOutbox();
  const showToast = useShowToast();
  const { firstName } = useOtherMember(conversation);
  const [draft, saveDraft] = useDraft(conversation.id);
  const body = draft.trim();

  function restoreDraft(): void {
    saveDraft(draft);
    showToast("Your phone couldn’t save this message, so it wasn’t sent.", "danger");
  }

  function sendMessage(): void {
    saveDraft("");
    outbox.queueMessage(conversation.id, body).then(onQueued, restoreDraft);
  }

  // One text for every cause, so that a block or private feedback cannot be inferred from it.
  if (!conversation.open) {
    return (
      <Notice
        icon="lock-closed-outline"
        title="This chat is closed"
        message="You can read it, but no new messages can be sent."
      />
    );
  }
  return (
    <MessageComposer
      value={draft}
      onChangeText={saveDraft}
      onSend={sendMessage}
      placeholder={firstName.length <= MAX_PLACEHOLDER_NAME_LENGTH ? `Message ${firstName}` : "Message"}
      errorMessage={
        body.length > MAX_MESSAGE_LENGTH
          ? `Too long to send: ${body.length} of ${MAX_MESSAGE_LENGTH} characters.`
          : undefined
      }
    />
  );
}
