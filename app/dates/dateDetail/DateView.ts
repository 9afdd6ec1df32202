import type { DatePhase } from "@/domain/datePhase";
import type { PlannedDate } from "@/domain/models/plannedDate";
import type { EpochMs } from "@/domain/time";

/** A date as `userId` sees it at `nowMs`. The props of every part of Date Detail. */
export interface DateView {
  plannedDate: PlannedDate;
  phase: DatePhase;
  nowMs: EpochMs;
  userId: string;
  otherUserId: string;
  otherFirstName: string;
}
