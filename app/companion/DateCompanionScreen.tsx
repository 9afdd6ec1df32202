import type { ReactElement } from "react";

import { StackHeader } from "@/components/StackHeader";
import { useSession } from "@/contexts/SessionContext";
import { formatRelativeDate, formatTime } from "@/domain/formatTime";
import type { PlannedDate } from "@/domain/models/plannedDate";
import { getOtherFirstName } from "@/domain/participants";
import type { EpochMs } from "@/domain/time";
import { getQueryData } from "@/hooks/getQueryData";
import { useNow } from "@/hooks/useNow";

import { usePlannedDate } from "../dates/usePlannedDate";
import type { ScreenProps } from "../navigation/routes";
import { CompanionChat } from "./CompanionChat";

const SUGGESTIONS = [
  "Breathe with me",
  "What should I wear?",
  "What if we run out of things to say?",
  "Plan the first minute",
  "What if I want to leave?",
];

const GREETING_QUESTION = "How are you feeling?";

function formatGreeting(plannedDate: PlannedDate, userId: string, nowMs: EpochMs): string {
  const { startAt, venue } = plannedDate;
  const dayAndTime = `${formatRelativeDate(startAt, nowMs, venue.timeZone)} at ${formatTime(startAt, venue.timeZone)}`;
  return `${dayAndTime}: you, ${getOtherFirstName(plannedDate, userId)} and a table at ${venue.name}. ${GREETING_QUESTION}`;
}

export function DateCompanionScreen({ route }: ScreenProps<"DateCompanion">): ReactElement {
  const { dateId } = route.params;
  const { userId } = useSession();
  const nowMs = useNow();
  const plannedDate = getQueryData(usePlannedDate(dateId));

  return (
    <CompanionChat
      header={<StackHeader title="Calm my nerves" />}
      dateId={dateId}
      greeting={plannedDate === null ? GREETING_QUESTION : formatGreeting(plannedDate, userId, nowMs)}
      suggestions={SUGGESTIONS}
    />
  );
}
