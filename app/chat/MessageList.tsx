import { type ReactElement, type Ref, useState } from "react";
import { FlatList, StyleSheet } from "react-native";

import { spacing } from "@/constants/layout";
import { useSession } from "@/contexts/SessionContext";
import type { Conversation } from "@/domain/models/conversation";
import { MINUTE_MS } from "@/domain/time";
import { getQueryData } from "@/hooks/getQueryData";
import { useNow } from "@/hooks/useNow";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { buildMessagesQuery } from "@/services/queries/chatQueries";

import { MessageOptionsSheet } from "./MessageOptionsSheet";
import { MessageRow } from "./MessageRow";
import { useOutboxEntries } from "./OutboxContext";
import { applyLastMessage, buildThreadRows, mergeOutboxEntries, type ThreadRow } from "./threadRows";
import { ThreadStart } from "./ThreadStart";
import { useMarkThreadRead } from "./useMarkThreadRead";
import { useOtherMember } from "./useOtherMember";

// A new message scrolls into view only if the member is not reading older ones.
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

interface MessageListProps {
  conversation: Conversation;
  ref: Ref<FlatList<ThreadRow>>;
}

/** An inverted `FlatList`, which FlashList has no equivalent of, keeps the newest message above the keyboard. */
export function MessageList({ conversation, ref }: MessageListProps): ReactElement {
  const { userId } = useSession();
  const { firstName } = useOtherMember(conversation);
  const nowMs = useNow(MINUTE_MS);
  const query = usePagedQuery(buildMessagesQuery(conversation.id));
  const outboxEntries = useOutboxEntries(conversation.id);
  const [selectedMessageId, setSelectedMessageId] = useState<string | null>(null);

  const isLive = query.status === "ready" && !query.isCached;
  const storedMessages = isLive ? query.data : applyLastMessage(getQueryData(query) ?? [], conversation);
  const messages = mergeOutboxEntries(storedMessages, outboxEntries, userId);
  const selectedMessage = messages.find(({ id, unsent }) => id === selectedMessageId && !unsent);
  useMarkThreadRead(conversation.id, messages.find(({ senderId }) => senderId !== userId)?.sentAt ?? null);

  return (
    <>
      <FlatList
        ref={ref}
        inverted
        data={buildThreadRows(messages)}
        keyExtractor={({ message }) => message.id}
        renderItem={({ item }) => (
          <MessageRow
            row={item}
            otherFirstName={firstName}
            nowMs={nowMs}
            onPress={() => setSelectedMessageId(item.message.id)}
          />
        )}
        ListFooterComponent={<ThreadStart conversation={conversation} messages={query} />}
        ListFooterComponentStyle={styles.start}
        onEndReached={query.loadNextPage}
        onEndReachedThreshold={0.5}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
      {selectedMessage && (
        <MessageOptionsSheet
          message={selectedMessage}
          conversation={conversation}
          onClose={() => setSelectedMessageId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.screen },
  start: { flexGrow: 1 },
});
