import { array, number, object, string } from "yup";

import { RUNNING_LATE_MINUTES } from "../dateRules";
import type { Venue } from "../models/venue";
import { VENUE_TYPES } from "../options";
import { MAX_WINDOW_COUNT } from "../requestRules";
import { type EpochMs, HOUR_MS } from "../time";
import { type ActionDefinitions, idSchema } from "./actionDefinition";
import { timeWindowSchema } from "./requestActions";

const dateInputSchema = object({ dateId: idSchema });

export const bookingActions = {
  /** Counts around the search centre of `requestId`, or around the caller's city if it is null. */
  countAvailableSlots: {
    audience: "member",
    schema: object({
      requestId: idSchema.nullable(),
      windows: array(timeWindowSchema).required().max(MAX_WINDOW_COUNT),
    }),
  },
  /** A null `venueType` lists every type, and a null `cursor` the first page. */
  listAvailableSlots: {
    audience: "member",
    schema: object({
      requestId: idSchema,
      venueType: string().required().oneOf(VENUE_TYPES).nullable(),
      cursor: idSchema.nullable(),
    }),
  },
  holdSlot: { audience: "member", schema: object({ requestId: idSchema, slotId: idSchema }) },
  cancelDate: { audience: "member", schema: dateInputSchema },
  setRunningLate: {
    audience: "member",
    schema: object({ dateId: idSchema, minutes: number().required().oneOf(RUNNING_LATE_MINUTES) }),
    rateLimit: { maxCount: 10, windowMs: HOUR_MS },
  },
  confirmBooking: { audience: "venue", schema: dateInputSchema },
  declineBooking: { audience: "venue", schema: dateInputSchema },
  cancelBooking: { audience: "venue", schema: dateInputSchema },
} satisfies ActionDefinitions;

export interface AvailableSlot {
  slotId: string;
  startAt: EpochMs;
}

export interface VenueAvailability {
  venue: Venue;
  /** One open slot for each distinct start time, earliest first. Never empty. */
  slots: AvailableSlot[];
}

export interface BookingOutputs {
  countAvailableSlots: {
    /** The number of bookable slots at venues of every type, in the order of `windows`. */
    counts: number[];
    /** True if the area has more venues than one call counts. */
    isLowerBound: boolean;
  };
  /** Nearest first. A page has a read budget, so it can be short or empty. Only a null `nextCursor` marks the end. */
  listAvailableSlots: { venues: VenueAvailability[]; nextCursor: string | null };
  holdSlot: { dateId: string };
}

export type BookingErrorReason =
  | "slotTaken"
  | "slotNotBookable"
  | "slotOverlapsDate"
  | "holdExpired"
  | "bookingAlreadyConfirmed"
  | "bookingReleased"
  | "dateNotUpcoming"
  | "otherMemberCheckedIn"
  | "runningLateUnavailable";
