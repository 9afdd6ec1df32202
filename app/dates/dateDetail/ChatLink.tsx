import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ListRow } from "@/components/ListRow";
import { getQueryData } from "@/hooks/getQueryData";
import { useQuery } from "@/hooks/useQuery";
import { buildDateConversationQuery } from "@/services/queries/dateQueries";

import type { DateView } from "./DateView";

export function ChatLink({ plannedDate, userId, otherFirstName }: DateView): ReactElement {
  const navigation = useNavigation();
  const conversation = getQueryData(useQuery(buildDateConversationQuery(userId, plannedDate.id)))?.[0];

  if (conversation === undefined) {
    return (
      <ListRow
        icon="chatbubbles-outline"
        title="Your chats"
        subtitle="With the people you’ve met"
        onPress={() => navigation.dispatch(StackActions.popTo("MemberTabs", { screen: "Chats" }))}
      />
    );
  }
  return (
    <ListRow
      icon="chatbubbles-outline"
      title={`Chat with ${otherFirstName}`}
      subtitle={conversation.open ? "Open, now that you’ve met" : "This chat is closed"}
      onPress={() => navigation.navigate("ChatThread", { conversationId: conversation.id })}
    />
  );
}
