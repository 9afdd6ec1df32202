import type { Coordinates } from "../geo";
import type { VenueType } from "../options";
import type { EpochMs } from "../time";
import type { Participants } from "./pair";
import type { ReleaseReason } from "./plannedDate";

/** The half-open interval `[start, end)` in which a date may start. */
export interface TimeWindow {
  start: EpochMs;
  end: EpochMs;
}

/** `dateRequests/{requestId}`. `memberIds` is `[fromUser, toUser]`. */
export interface DateRequest extends Participants {
  id: string;
  /** Null for a request that follows an earlier request or date. */
  matchId: string | null;
  fromUser: string;
  toUser: string;
  /** Earliest first. */
  windows: TimeWindow[];
  venueType: VenueType;
  /** The sender's city centre, around which venues are offered. */
  searchCenter: Coordinates;
  timeZone: string;
  status: "pending" | "accepted" | "declined" | "expired" | "cancelled";
  /** True while the request is pending, or accepted with a date that has not ended. */
  isLive: boolean;
  acceptedWindow: TimeWindow | null;
  acceptedAt: EpochMs | null;
  /** The date that holds a table, or whose end ended the request. Null before a hold and after a release. */
  dateId: string | null;
  /** Why the last table was released, until the next hold. */
  releaseReason: ReleaseReason | null;
  createdAt: EpochMs;
  /** When the request expires if it is still pending. */
  expiresAt: EpochMs;
  /** When `processDeadlines` expires the request. Null while a table is held, and once the request has ended. */
  deadlineAt: EpochMs | null;
}
