import type { EpochMs } from "../time";
import type { Participants } from "./pair";
import type { Venue } from "./venue";

export type DateStatus = "held" | "confirmed" | "checkedIn" | "completed" | "noShow" | "cancelled";

/** The ways in which a date loses its table while its request stays accepted. */
export type ReleaseReason = "venueDeclined" | "venueCancelled" | "holdExpired";

export interface Cancellation {
  reason: ReleaseReason | "memberCancelled";
  /** The member who cancelled; null for a release. */
  cancelledBy: string | null;
  cancelledAt: EpochMs;
}

/** `dates/{dateId}`, read by both members and the venue. `checkinA` belongs to `memberIds[0]`. */
export interface PlannedDate extends Participants {
  id: string;
  requestId: string;
  venueId: string;
  /** The listing as it was when the table was held. */
  venue: Pick<Venue, "name" | "address" | "countryCode" | "type" | "timeZone">;
  slotId: string;
  tableName: string;
  startAt: EpochMs;
  status: DateStatus;
  holdExpiresAt: EpochMs;
  checkinA: EpochMs | null;
  checkinB: EpochMs | null;
  /** The announced delay in minutes, by user id. */
  runningLateMinutes: Record<string, number>;
  cancellation: Cancellation | null;
  createdAt: EpochMs;
  /** When `processDeadlines` sends the reminder. */
  reminderAt: EpochMs | null;
  /** When `processDeadlines` releases a held date, marks a confirmed one noShow or completes a checked-in one. */
  deadlineAt: EpochMs | null;
}
