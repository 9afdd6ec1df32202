import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { SpeechBubblesIllustration } from "@/components/illustrations/SpeechBubblesIllustration";
import { QueryList } from "@/components/QueryList";
import { Screen } from "@/components/Screen";
import { TabHeader } from "@/components/TabHeader";
import { useSession } from "@/contexts/SessionContext";
import { MINUTE_MS } from "@/domain/time";
import { useNow } from "@/hooks/useNow";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { buildConversationsQuery } from "@/services/queries/chatQueries";

import { HeaderActions } from "../navigation/HeaderActions";
import { ConversationRow } from "./ConversationRow";

export function ChatsScreen(): ReactElement {
  const navigation = useNavigation();
  const nowMs = useNow(MINUTE_MS);
  const conversations = usePagedQuery(buildConversationsQuery(useSession().userId));

  return (
    <Screen header={<TabHeader title="Chats" actions={<HeaderActions />} />} isScrollable={false}>
      <QueryList
        query={conversations}
        getItemKey={({ id }) => id}
        renderItem={(conversation) => <ConversationRow conversation={conversation} nowMs={nowMs} />}
        emptyState={
          <EmptyState
            illustration={<SpeechBubblesIllustration />}
            title="Meet first. Message after."
            message="A chat opens here once you’ve had your date. Nobody can message you before you’ve met them."
          >
            <Button
              label="See your dates"
              variant="secondary"
              onPress={() => navigation.navigate("MemberTabs", { screen: "Dates" })}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
