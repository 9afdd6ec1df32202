import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { StackHeader } from "@/components/StackHeader";
import { colors, illustrationColors } from "@/constants/colors";
import { useSession } from "@/contexts/SessionContext";
import { formatShortDate } from "@/domain/formatTime";
import type { PlannedDate } from "@/domain/models/plannedDate";
import { getOtherUserId } from "@/domain/participants";

import { OtherMemberHeader } from "../dates/OtherMemberHeader";
import { usePlannedDate } from "../dates/usePlannedDate";
import type { ScreenProps } from "../navigation/routes";
import { RevealActions } from "./RevealActions";
import { RevealContent } from "./RevealContent";
import { RevealSkeleton } from "./RevealSkeleton";

function formatTitle({ venue, startAt }: PlannedDate): string {
  return `${venue.name} · ${formatShortDate(startAt, venue.timeZone)}`;
}

export function PhotoRevealScreen({ route }: ScreenProps<"PhotoReveal">): ReactElement {
  const { dateId } = route.params;
  const { userId } = useSession();
  const dateQuery = usePlannedDate(dateId);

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

  const footer = dateQuery.status === "ready" && <RevealActions plannedDate={dateQuery.data} />;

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
