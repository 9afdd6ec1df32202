import { type DatePhase, getDatePhase } from "./datePhase";
import type { DateRequest } from "./models/dateRequest";
import type { PlannedDate } from "./models/plannedDate";
import { getRequestPhase, type RequestPhase } from "./requestPhase";
import { DAY_MS, type EpochMs } from "./time";

// After this time from the start of a date, only Date Detail offers feedback.
const FEEDBACK_PROMPT_DURATION_MS = 7 * DAY_MS;

export type NextStep =
  | { kind: "checkIn" | "waitAtTable" | "order" | "giveFeedback"; subject: PlannedDate }
  | { kind: "pickTable" | "answerRequest"; subject: DateRequest };

interface MemberActivity {
  /** Newest first. */
  liveRequests: DateRequest[];
  upcomingDates: PlannedDate[];
  /** The last completed date, if the member has given no feedback on it. */
  unratedDate: PlannedDate | null;
}

/** Returns the highest-priority pending step of `userId`. Of two requests in one phase, the older comes first. */
export function findNextStep(activity: MemberActivity, userId: string, nowMs: EpochMs): NextStep | null {
  const { liveRequests, upcomingDates, unratedDate } = activity;
  const listDates = (phase: DatePhase): PlannedDate[] =>
    upcomingDates.filter((plannedDate) => getDatePhase(plannedDate, userId, nowMs) === phase);
  const listRequests = (phase: RequestPhase): DateRequest[] =>
    liveRequests.filter((request) => getRequestPhase(request, userId, nowMs) === phase).reverse();

  const steps: NextStep[] = [
    ...listDates("checkInOpen").map((subject) => ({ kind: "checkIn" as const, subject })),
    ...listDates("waitingForOther").map((subject) => ({ kind: "waitAtTable" as const, subject })),
    ...listDates("checkedIn").map((subject) => ({ kind: "order" as const, subject })),
    ...listRequests("needsTable").map((subject) => ({ kind: "pickTable" as const, subject })),
    ...listRequests("received").map((subject) => ({ kind: "answerRequest" as const, subject })),
  ];
  if (unratedDate !== null && nowMs < unratedDate.startAt + FEEDBACK_PROMPT_DURATION_MS) {
    steps.push({ kind: "giveFeedback", subject: unratedDate });
  }
  return steps[0] ?? null;
}
