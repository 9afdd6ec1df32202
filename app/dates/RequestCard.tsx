import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { useSession } from "@/contexts/SessionContext";
import { formatRelativeDate } from "@/domain/formatTime";
import { getOtherNameAsObject, getOtherNameAsSubject } from "@/domain/formerMembers";
import type { DateRequest } from "@/domain/models/dateRequest";
import { VENUE_TYPE_LABELS } from "@/domain/optionLabels";
import { getOtherUserId } from "@/domain/participants";
import { getRequestPhase } from "@/domain/requestPhase";
import { useNow } from "@/hooks/useNow";

import { formatRemainingTime } from "./formatDateText";
import { MemberCard } from "./MemberCard";
import { REQUEST_PHASE_BADGES } from "./phaseBadges";

interface RequestCardProps {
  request: DateRequest;
}

export function RequestCard({ request }: RequestCardProps): ReactElement {
  const navigation = useNavigation();
  const { userId } = useSession();
  const nowMs = useNow();
  const phase = getRequestPhase(request, userId, nowMs);
  const title =
    request.fromUser === userId
      ? `You asked ${getOtherNameAsObject(request, userId)}`
      : `${getOtherNameAsSubject(request, userId)} asked you`;
  const day = formatRelativeDate(request.acceptedWindow?.start ?? request.createdAt, nowMs, request.timeZone);

  return (
    <MemberCard
      otherUserId={getOtherUserId(request, userId)}
      title={title}
      subtitle={
        phase === "received" || phase === "sent"
          ? `Expires in ${formatRemainingTime(request.expiresAt - nowMs)}`
          : `${day} · ${VENUE_TYPE_LABELS[request.venueType]}`
      }
      badge={REQUEST_PHASE_BADGES[phase]}
      onPress={() =>
        navigation.navigate(phase === "needsTable" ? "VenuePicker" : "RequestDetail", { requestId: request.id })
      }
    />
  );
}
