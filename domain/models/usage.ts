import type { EpochMs } from "../time";

export interface DailyCounter {
  count: number;
  resetsAt: EpochMs;
  /** The time zone in which `resetsAt` is midnight. */
  timeZone: string;
}

/** `usage/{userId}`: every quota counter of a member. Onboarding creates it. */
export interface Usage {
  userId: string;
  matches: DailyCounter | null;
  lastMatchAt: EpochMs | null;
  openers: DailyCounter | null;
  /** Opener uses whose model call is in flight. They count against the limit until `expiresAt`. */
  openerReservations: { id: string; expiresAt: EpochMs }[];
  requestSentTimes: EpochMs[];
  plannedDates: { requestId: string; acceptedAt: EpochMs }[];
  visualRefCount: number;
}

export function buildEmptyUsage(userId: string): Usage {
  return {
    userId,
    matches: null,
    lastMatchAt: null,
    openers: null,
    openerReservations: [],
    requestSentTimes: [],
    plannedDates: [],
    visualRefCount: 0,
  };
}
