import { type ReactElement, useEffect, useRef, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { MessageBubble } from "@/components/MessageBubble";
import { spacing } from "@/constants/layout";
import type { CompanionMessage } from "@/domain/models/companion";

import { CompanionIntro } from "./CompanionIntro";
import { PendingExchange } from "./PendingExchange";
import { ReplySheet } from "./ReplySheet";

interface CompanionMessageListProps {
  /** Newest first. */
  messages: CompanionMessage[];
  greeting: string;
  pendingBody: string | null;
  hasEarlierMessages: boolean;
  onLoadEarlierMessages: () => void;
}

/** The list is inverted, which keeps the newest message above the keyboard. */
export function CompanionMessageList({
  messages,
  greeting,
  pendingBody,
  hasEarlierMessages,
  onLoadEarlierMessages,
}: CompanionMessageListProps): ReactElement {
  const listRef = useRef<FlatList<CompanionMessage>>(null);
  const [selectedReply, setSelectedReply] = useState<CompanionMessage | null>(null);

  useEffect(() => {
    if (pendingBody !== null) {
      listRef.current?.scrollToOffset({ offset: 0 });
    }
  }, [pendingBody]);

  function renderMessage(message: CompanionMessage): ReactElement {
    const isReply = message.author === "companion";
    return (
      <View style={styles.message}>
        <MessageBubble
          variant={isReply ? "companion" : "outgoing"}
          text={message.body}
          accessibilityLabel={`${isReply ? "Companion" : "You"}: ${message.body}`}
          onPress={isReply ? () => setSelectedReply(message) : undefined}
        />
      </View>
    );
  }

  return (
    <>
      <FlatList
        ref={listRef}
        inverted
        data={messages}
        renderItem={({ item }) => renderMessage(item)}
        keyExtractor={({ id }) => id}
        ListFooterComponentStyle={styles.intro}
        ListFooterComponent={hasEarlierMessages ? null : <CompanionIntro greeting={greeting} />}
        ListHeaderComponent={pendingBody === null ? null : <PendingExchange body={pendingBody} />}
        onEndReached={onLoadEarlierMessages}
        onEndReachedThreshold={0.5}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {selectedReply !== null && <ReplySheet reply={selectedReply} onClose={() => setSelectedReply(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
  intro: { flexGrow: 1 },
  message: { paddingTop: spacing.md },
});
