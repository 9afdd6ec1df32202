import type { ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { UnlitCandleIllustration } from "@/components/illustrations/UnlitCandleIllustration";
import { LoadingRegion } from "@/components/LoadingRegion";
import { QueryScreen } from "@/components/QueryScreen";
import { Screen } from "@/components/Screen";
import { Skeleton } from "@/components/Skeleton";
import { useSession } from "@/contexts/SessionContext";
import { type DatePhase, getDatePhase } from "@/domain/datePhase";
import { getOtherNameAsObject } from "@/domain/formerMembers";
import type { PlannedDate } from "@/domain/models/plannedDate";
import { getOtherUserId } from "@/domain/participants";
import { useNow } from "@/hooks/useNow";

import type { ScreenProps } from "../navigation/routes";
import { ArrivalNotices } from "./dateDetail/ArrivalNotices";
import { DateNextStep } from "./dateDetail/DateNextStep";
import { DateShortcuts } from "./dateDetail/DateShortcuts";
import { DateTicket } from "./dateDetail/DateTicket";
import type { DateView } from "./dateDetail/DateView";
import { describeDateEnding } from "./dateDetail/describeDateEnding";
import { FollowUpLinks } from "./dateDetail/FollowUpLinks";
import { HoldCountdown } from "./dateDetail/HoldCountdown";
import { PreparationLinks } from "./dateDetail/PreparationLinks";
import { OtherMemberHeader } from "./OtherMemberHeader";
import { usePlannedDate } from "./usePlannedDate";

const TITLE = "Your date";
const PREPARATION_PHASES: DatePhase[] = ["held", "confirmed", "checkInOpen", "waitingForOther"];

const SKELETON = (
  <LoadingRegion>
    <Skeleton height={260} radius="card" />
    <Skeleton height={58} radius="field" />
    <Skeleton height={200} radius="card" />
  </LoadingRegion>
);

export function DateDetailScreen({ route }: ScreenProps<"DateDetail">): ReactElement {
  const { userId } = useSession();
  const nowMs = useNow();
  const query = usePlannedDate(route.params.dateId);

  function renderDate(plannedDate: PlannedDate): ReactElement {
    const phase = getDatePhase(plannedDate, userId, nowMs);
    const isPreparing = PREPARATION_PHASES.includes(phase);
    const view: DateView = {
      plannedDate,
      phase,
      nowMs,
      userId,
      otherUserId: getOtherUserId(plannedDate, userId),
      otherFirstName: getOtherNameAsObject(plannedDate, userId),
    };
    const ending = describeDateEnding(view);

    return (
      <Screen
        header={<OtherMemberHeader title={TITLE} participants={plannedDate} />}
        footer={phase !== "held" && <DateNextStep {...view} />}
        onRefresh={query.retryQuery}
      >
        <DateTicket {...view} />
        {phase === "held" && <HoldCountdown {...view} />}
        <ArrivalNotices {...view} />
        {ending && <EmptyState illustration={<UnlitCandleIllustration />} isIllustrationOptional {...ending} />}
        {isPreparing && <DateShortcuts {...view} />}
        {isPreparing && <PreparationLinks {...view} />}
        {(phase === "checkedIn" || phase === "completed") && <FollowUpLinks {...view} />}
      </Screen>
    );
  }

  return (
    <QueryScreen title={TITLE} query={query} skeleton={SKELETON}>
      {renderDate}
    </QueryScreen>
  );
}
