import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { useSession } from "@/contexts/SessionContext";
import { getDatePhase } from "@/domain/datePhase";
import { getOtherNameAsSubject } from "@/domain/formerMembers";
import type { PlannedDate } from "@/domain/models/plannedDate";
import { getOtherUserId } from "@/domain/participants";
import { useNow } from "@/hooks/useNow";

import { DateVenueCover } from "./DateVenueCover";
import { formatRelativeDateTime } from "./formatDateText";
import { MemberCard } from "./MemberCard";
import { DATE_PHASE_BADGES } from "./phaseBadges";

const COVER_HEIGHT = 108;

interface DateCardProps {
  plannedDate: PlannedDate;
  hasCover?: boolean;
}

export function DateCard({ plannedDate, hasCover = false }: DateCardProps): ReactElement {
  const navigation = useNavigation();
  const { userId } = useSession();
  const nowMs = useNow();
  const { id, venue, startAt, status } = plannedDate;

  return (
    <MemberCard
      otherUserId={getOtherUserId(plannedDate, userId)}
      showsOriginal={status === "completed"}
      title={`${getOtherNameAsSubject(plannedDate, userId)} at ${venue.name}`}
      subtitle={formatRelativeDateTime(startAt, nowMs, venue.timeZone)}
      badge={DATE_PHASE_BADGES[getDatePhase(plannedDate, userId, nowMs)]}
      cover={hasCover && <DateVenueCover plannedDate={plannedDate} height={COVER_HEIGHT} width="100%" />}
      onPress={() => navigation.navigate("DateDetail", { dateId: id })}
    />
  );
}
