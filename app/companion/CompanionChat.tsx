import type { ReactElement, ReactNode } from "react";

import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { UnsavedChangesGuard } from "@/components/UnsavedChangesGuard";
import { useSession } from "@/contexts/SessionContext";
import { getQueryData } from "@/hooks/getQueryData";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { buildCompanionMessagesQuery } from "@/services/queries/companionQueries";

import { CompanionChatSkeleton } from "./CompanionChatSkeleton";
import { CompanionFooter } from "./CompanionFooter";
import { CompanionMessageList } from "./CompanionMessageList";
import { CompanionToolbar } from "./CompanionToolbar";
import { useCompanionComposer } from "./useCompanionComposer";

interface CompanionChatProps {
  header: ReactNode;
  /** Null for the general conversation, whose tab stays mounted and therefore keeps its draft. */
  dateId: string | null;
  greeting: string;
  suggestions: string[];
}

/** The whole screen of one conversation with the companion. */
export function CompanionChat({ header, dateId, greeting, suggestions }: CompanionChatProps): ReactElement {
  const { userId } = useSession();
  const messagesQuery = usePagedQuery(buildCompanionMessagesQuery(userId, dateId));
  const storedMessages = getQueryData(messagesQuery) ?? [];
  const composer = useCompanionComposer(dateId, storedMessages);
  const lastSentBody = storedMessages.find(({ author }) => author === "member")?.body ?? "";

  return (
    <Screen
      header={header}
      footer={<CompanionFooter composer={composer} suggestions={suggestions} lastSentBody={lastSentBody} />}
      isScrollable={false}
      offlineMessage="You’re offline. Reconnect to keep talking."
    >
      <CompanionToolbar dateId={dateId} />
      <QueryView query={messagesQuery} skeleton={<CompanionChatSkeleton />}>
        {(messages) => (
          <CompanionMessageList
            messages={messages}
            greeting={greeting}
            pendingBody={composer.pendingBody}
            hasEarlierMessages={messagesQuery.hasNextPage}
            onLoadEarlierMessages={messagesQuery.loadNextPage}
          />
        )}
      </QueryView>
      {dateId !== null && <UnsavedChangesGuard hasUnsavedChanges={composer.draft.trim() !== ""} />}
    </Screen>
  );
}
