import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { useSession } from "@/contexts/SessionContext";
import type { PlannedDate } from "@/domain/models/plannedDate";
import { getOtherFirstName } from "@/domain/participants";

import { useDateConversation } from "../dates/useDateConversation";

interface RevealActionsProps {
  plannedDate: PlannedDate;
}

export function RevealActions({ plannedDate }: RevealActionsProps): ReactElement {
  const navigation = useNavigation();
  const { userId } = useSession();
  const conversation = useDateConversation(plannedDate);

  function openChats(): void {
    navigation.dispatch(StackActions.popTo("MemberTabs", { screen: "Chats" }));
  }

  function openThread(conversationId: string): void {
    openChats();
    navigation.navigate("ChatThread", { conversationId });
  }

  if (!conversation?.open) {
    return <Button label="Go to chats" variant="secondary" onPress={openChats} />;
  }
  return (
    <>
      <Button
        label={`Message ${getOtherFirstName(conversation, userId)}`}
        icon="chatbubble"
        onPress={() => openThread(conversation.id)}
      />
      <Button label="Go to chats" variant="text" onPress={openChats} />
    </>
  );
}
