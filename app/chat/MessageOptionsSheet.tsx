import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { Column } from "@/components/Column";
import { FooterAction } from "@/components/FooterAction";
import { MessageBubble } from "@/components/MessageBubble";
import { Sheet } from "@/components/Sheet";
import { useAdapters } from "@/contexts/AdaptersContext";
import { useShowToast } from "@/contexts/ToastContext";
import { formatDateTime } from "@/domain/formatTime";
import type { Conversation } from "@/domain/models/conversation";
import { useAsyncTask } from "@/hooks/useAsyncTask";
import { useCopyText } from "@/hooks/useCopyText";
import { useShowErrorToast } from "@/hooks/useShowErrorToast";

import { useOutbox } from "./OutboxContext";
import type { ThreadMessage } from "./threadRows";
import { useOtherMember } from "./useOtherMember";

const PREVIEW_LINE_COUNT = 4;

interface MessageOptionsSheetProps {
  message: ThreadMessage;
  conversation: Conversation;
  onClose: () => void;
}

function describeStatus({ status, sentAt }: ThreadMessage, isConversationOpen: boolean): string {
  switch (status) {
    case "sent":
      return `Sent ${formatDateTime(sentAt)}`;
    case "queued":
      return "It’s saved, and sends as soon as you have a connection.";
    case "failed":
      return isConversationOpen ? "It couldn’t be delivered." : "This chat closed before it could be delivered.";
  }
}

export function MessageOptionsSheet({ message, conversation, onClose }: MessageOptionsSheetProps): ReactElement {
  const navigation = useNavigation();
  const { backend } = useAdapters();
  const outbox = useOutbox();
  const copyText = useCopyText();
  const showToast = useShowToast();
  const showErrorToast = useShowErrorToast();
  const { runTask } = useAsyncTask();
  const { otherUserId, objectName } = useOtherMember(conversation);
  const isOwn = message.senderId !== otherUserId;

  function closeWhileRunning(work: Promise<unknown>): void {
    onClose();
    work.catch(() => showToast("That didn’t work. Try again.", "danger"));
  }

  function copyMessage(): void {
    onClose();
    copyText(message.body);
  }

  // The listener applies the write at once, and reverts it if the server refuses it.
  function unsendMessage(): void {
    const eraseBody = (): Promise<void> => backend.saveDocument("messages", message.id, { body: "", unsent: true });
    onClose();
    runTask(eraseBody, { onError: showErrorToast });
  }

  function reportSender(): void {
    onClose();
    navigation.navigate("Report", { kind: "member", userId: otherUserId, firstName: objectName });
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={isOwn ? "Your message" : `From ${objectName}`}
      message={describeStatus(message, conversation.open)}
    >
      <MessageBubble text={message.body} variant={isOwn ? "outgoing" : "incoming"} numberOfLines={PREVIEW_LINE_COUNT} />
      <Column gap="sm">
        {message.status === "failed" && conversation.open && (
          <Button label="Send again" icon="refresh" onPress={() => closeWhileRunning(outbox.resendEntry(message.id))} />
        )}
        <Button label="Copy text" variant="secondary" icon="copy-outline" onPress={copyMessage} />
        {message.status === "failed" && (
          <Button label="Delete" variant="danger" onPress={() => closeWhileRunning(outbox.removeEntry(message.id))} />
        )}
        {!isOwn && <Button label="Report" variant="secondary" icon="flag-outline" onPress={reportSender} />}
      </Column>
      {isOwn && message.status === "sent" && (
        <Column gap="sm">
          <FooterAction
            label="Unsend"
            variant="danger"
            hint="Unsending erases it for you both. It may have been read already."
            offlineHint="You need a connection to unsend."
            onPress={unsendMessage}
          />
        </Column>
      )}
    </Sheet>
  );
}
