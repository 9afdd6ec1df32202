import { type ReactElement, useRef } from "react";
import type { FlatList } from "react-native";

import { QueryScreen } from "@/components/QueryScreen";
import { Screen } from "@/components/Screen";

import type { ScreenProps } from "../navigation/routes";
import { MessageList } from "./MessageList";
import { ThreadComposer } from "./ThreadComposer";
import { ThreadHeader } from "./ThreadHeader";
import type { ThreadRow } from "./threadRows";
import { ThreadSkeleton } from "./ThreadSkeleton";
import { useConversation } from "./useConversation";

export function ChatThreadScreen({ route }: ScreenProps<"ChatThread">): ReactElement {
  const query = useConversation(route.params.conversationId);
  const listRef = useRef<FlatList<ThreadRow>>(null);

  const scrollToNewest = (): void => listRef.current?.scrollToOffset({ offset: 0 });

  // A notification can change the route's params. The key stops a draft from moving to another conversation.
  return (
    <QueryScreen title="Chat" query={query} skeleton={<ThreadSkeleton />}>
      {(conversation) => (
        <Screen
          key={conversation.id}
          header={<ThreadHeader conversation={conversation} />}
          footer={<ThreadComposer conversation={conversation} onQueued={scrollToNewest} />}
          isScrollable={false}
          offlineMessage={conversation.open ? "You’re offline. Messages send when you’re back." : undefined}
        >
          <MessageList ref={listRef} conversation={conversation} />
        </Screen>
      )}
    </QueryScreen>
  );
}
