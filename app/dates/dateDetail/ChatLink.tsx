import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ListRow } from "@/components/ListRow";

import { useDateConversation } from "../useDateConversation";
import type { DateView } from "./DateView";

export function ChatLink({ plannedDate, otherFirstName }: DateView): ReactElement {
  const navigation = useNavigation();
  const conversation = useDateConversation(plannedDate);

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
