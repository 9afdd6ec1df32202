import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { StackHeader } from "@/components/StackHeader";
import { colors, illustrationColors } from "@/constants/colors";
import { useSession } from "@/contexts/SessionContext";
import { formatShortDate } from "@/domain/formatTime";
import type { PlannedDate } from "@/domain/models/plannedDate";
import { getOtherFirstName, getOtherUserId } from "@/domain/participants";
import { getQueryData } from "@/hooks/getQueryData";
import { useQuery } from "@/hooks/useQuery";
import { useRequiredDocument } from "@/hooks/useRequiredDocument";
import { buildDateConversationQuery } from "@/services/queries/dateQueries";

import { OtherMemberHeader } from "../dates/OtherMemberHeader";
import type { ScreenProps } from "../navigation/routes";
import { RevealContent } from "./RevealContent";
import { RevealSkeleton } from "./RevealSkeleton";

function formatTitle({ venue, startAt }: PlannedDate): string {
  return `${venue.name} · ${formatShortDate(startAt, venue.timeZone)}`;
}

export function PhotoRevealScreen({ route, navigation }: ScreenProps<"PhotoReveal">): ReactElement {
  const { dateId } = route.params;
  const { userId } = useSession();
  const dateQuery = useRequiredDocument("dates", dateId);
  const conversation = getQueryData(useQuery(buildDateConversationQuery(userId, dateId)))?.[0];

  function openChats(): void {
    navigation.popTo("MemberTabs", { screen: "Chats" });
  }

  function openThread(conversationId: string): void {
    openChats();
    navigation.navigate("ChatThread", { conversationId });
  }

  const header = (
    <>
      <LinearGradient colors={[illustrationColors.wall, colors.background]} style={styles.backdrop} />
      {dateQuery.status === "ready" ? (
        <OtherMemberHeader title={formatTitle(dateQuery.data)} participants={dateQuery.data} />
      ) : (
        <StackHeader />
      )}
    </>
  );

  const footer = conversation?.open ? (
    <>
      <Button
        label={`Message ${getOtherFirstName(conversation, userId)}`}
        icon="chatbubble"
        onPress={() => openThread(conversation.id)}
      />
      <Button label="Go to chats" variant="text" onPress={openChats} />
    </>
  ) : (
    <Button label="Go to chats" variant="secondary" onPress={openChats} />
  );

  return (
    <Screen header={header} footer={footer}>
      <QueryView query={dateQuery} skeleton={<RevealSkeleton />}>
        {(plannedDate) => <RevealContent otherUserId={getOtherUserId(plannedDate, userId)} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: "absolute", top: 0, right: 0, left: 0, height: "70%" },
});
