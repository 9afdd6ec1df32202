import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { Column } from "@/components/Column";
import { ErrorNotice } from "@/components/ErrorNotice";
import { Notice } from "@/components/Notice";
import { spacing } from "@/constants/layout";
import { useIsOnline } from "@/contexts/ConnectivityContext";
import type { Conversation, Message } from "@/domain/models/conversation";
import type { PagedQueryState } from "@/hooks/usePagedQuery";

import { ThreadIntro } from "./ThreadIntro";
import { ThreadSkeleton } from "./ThreadSkeleton";

interface ThreadStartProps {
  conversation: Conversation;
  messages: PagedQueryState<Message>;
}

/** What shows above the oldest loaded message: the start of the thread, or the state of the messages before it. */
export function ThreadStart({ conversation, messages }: ThreadStartProps): ReactElement {
  const isOnline = useIsOnline();
  const isComplete = messages.status === "ready" ? !messages.hasNextPage : conversation.lastMessage === null;

  if (isComplete) {
    return <ThreadIntro conversation={conversation} />;
  }
  if (isOnline && messages.status !== "error") {
    return <ThreadSkeleton />;
  }
  return (
    <Column gap="md" style={styles.problem}>
      {isOnline && messages.status === "error" ? (
        <>
          <ErrorNotice error={messages.error} />
          <Button label="Load earlier messages" variant="secondary" icon="refresh" onPress={messages.retryQuery} />
        </>
      ) : (
        <Notice message="Earlier messages load when you’re back online." />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  problem: { paddingVertical: spacing.lg },
});
