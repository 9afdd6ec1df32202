import { useSession } from "@/contexts/SessionContext";
import { getFeedbackId } from "@/domain/models/feedback";
import { findNextStep, type NextStep } from "@/domain/nextStep";
import type { EpochMs } from "@/domain/time";
import { getQueryData } from "@/hooks/getQueryData";
import { useDocument } from "@/hooks/useDocument";
import { useQuery } from "@/hooks/useQuery";
import { buildLastCompletedDateQuery } from "@/services/queries/dateQueries";

import { useLiveRequests } from "./useLiveRequests";
import { useUpcomingDates } from "./useUpcomingDates";

export function useNextStep(nowMs: EpochMs): NextStep | null {
  const { userId } = useSession();
  const liveRequests = getQueryData(useLiveRequests()) ?? [];
  const upcomingDates = getQueryData(useUpcomingDates()) ?? [];
  const completedDate = getQueryData(useQuery(buildLastCompletedDateQuery(userId)))?.[0] ?? null;
  const feedback = useDocument("feedback", completedDate && getFeedbackId(completedDate.id, userId));
  const unratedDate = feedback.status === "ready" && feedback.data === null ? completedDate : null;

  return findNextStep({ liveRequests, upcomingDates, unratedDate }, userId, nowMs);
}
