import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { useSession } from "@/contexts/SessionContext";
import type { ActionError } from "@/domain/ActionError";
import { type CompanionMessage, getCompanionMessageId } from "@/domain/models/companion";
import { useAction } from "@/hooks/useAction";

interface OutgoingMessage {
  clientMessageId: string;
  body: string;
}

export interface CompanionComposer {
  draft: string;
  setDraft: (draft: string) => void;
  sendMessage: (text: string) => void;
  /** The body of the message that awaits its reply. */
  pendingBody: string | null;
  isSending: boolean;
  error: ActionError | null;
}

/** Sends one message at a time. A failed message returns to the draft, and keeps its id if it is resent unchanged. */
export function useCompanionComposer(dateId: string | null, storedMessages: CompanionMessage[]): CompanionComposer {
  const { userId } = useSession();
  const { runAction, isPending, error } = useAction("sendCompanionMessage");
  const [draft, setDraft] = useState("");
  const [pendingMessage, setPendingMessage] = useState<OutgoingMessage | null>(null);
  const [failedMessage, setFailedMessage] = useState<OutgoingMessage | null>(null);

  // The listener and the action's response arrive in either order, so the stored copy ends the pending state.
  const pendingId = pendingMessage && getCompanionMessageId(pendingMessage.clientMessageId, userId);
  if (storedMessages.some(({ id }) => id === pendingId)) {
    setPendingMessage(null);
  }

  function restoreDraft(message: OutgoingMessage): void {
    setPendingMessage(null);
    setFailedMessage(message);
    setDraft((newerDraft) => `${message.body}\n${newerDraft}`.trim());
  }

  function sendMessage(text: string): void {
    const body = text.trim();
    const message = failedMessage?.body === body ? failedMessage : { clientMessageId: randomUUID(), body };
    setDraft("");
    setFailedMessage(null);
    setPendingMessage(message);
    runAction({ ...message, dateId }, { onError: () => restoreDraft(message) });
  }

  return { draft, setDraft, sendMessage, pendingBody: pendingMessage?.body ?? null, isSending: isPending, error };
}
