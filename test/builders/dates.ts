import { getCompletionTime, getNoShowTime, getReminderTime, HOLD_TIMEOUT_MS } from "@/domain/dateRules";
import type { DateRequest, TimeWindow } from "@/domain/models/dateRequest";
import type { Participants } from "@/domain/models/pair";
import type { DateStatus, PlannedDate } from "@/domain/models/plannedDate";
import { calculateRequestExpiry, getBookingDeadline } from "@/domain/requestRules";
import { DAY_MS, type EpochMs, HOUR_MS } from "@/domain/time";

import { START_TIME_MS } from "../support/startTime";
import { BRISTOL, buildVenue } from "./accounts";

const START_AT = Date.parse("2027-01-16T19:00:00Z");
const PARTICIPANTS: Participants = { memberIds: ["maya", "theo"], firstNames: { maya: "Maya", theo: "Theo" } };

/** A 3-hour window from 1 hour before `startAt`, and the same window a day later. */
export function buildWindows(startAt: EpochMs = START_AT): [TimeWindow, TimeWindow] {
  const start = startAt - HOUR_MS;
  const end = startAt + 2 * HOUR_MS;
  return [
    { start, end },
    { start: start + DAY_MS, end: end + DAY_MS },
  ];
}

/**
 * Maya's pending request to Theo for 18:00 to 21:00 on 16 or 17 January 2027, unless `overrides` say otherwise.
 * The fields that depend on `status` follow it.
 */
export function buildDateRequest(overrides: Partial<DateRequest> = {}): DateRequest {
  const { status = "pending", windows = buildWindows(), createdAt = START_TIME_MS, dateId = null } = overrides;
  const expiresAt = overrides.expiresAt ?? calculateRequestExpiry(windows, createdAt);
  const acceptedWindow = overrides.acceptedWindow ?? (status === "accepted" ? windows[0] : null) ?? null;
  const isAwaitingTable = status === "accepted" && acceptedWindow !== null && dateId === null;
  const bookingDeadline = isAwaitingTable ? getBookingDeadline(acceptedWindow) : null;

  return {
    ...PARTICIPANTS,
    id: "request-1",
    matchId: "match-1",
    fromUser: "maya",
    toUser: "theo",
    windows,
    venueType: "wineBar",
    searchCenter: { lat: BRISTOL.lat, lng: BRISTOL.lng },
    timeZone: BRISTOL.timeZone,
    status,
    isLive: status === "pending" || status === "accepted",
    acceptedWindow,
    acceptedAt: acceptedWindow === null ? null : createdAt,
    dateId,
    releaseReason: null,
    createdAt,
    expiresAt,
    deadlineAt: status === "pending" ? expiresAt : bookingDeadline,
    ...overrides,
  };
}

/**
 * Maya and Theo's confirmed date at Marlowe’s at 19:00 on 16 January 2027, unless `overrides` say otherwise.
 * The check-ins and deadlines follow `status`.
 */
export function buildPlannedDate(overrides: Partial<PlannedDate> = {}): PlannedDate {
  const { status = "confirmed", startAt = START_AT, holdExpiresAt = START_TIME_MS + HOLD_TIMEOUT_MS } = overrides;
  const { name, address, countryCode, type, timeZone } = buildVenue("marlowes", "marlowes-owner");
  const checkedInAt = status === "checkedIn" || status === "completed" ? startAt : null;
  const deadlines: Partial<Record<DateStatus, EpochMs>> = {
    held: holdExpiresAt,
    confirmed: getNoShowTime({ startAt }),
    checkedIn: getCompletionTime({ startAt }),
  };

  return {
    ...PARTICIPANTS,
    id: "date-1",
    requestId: "request-1",
    venueId: "marlowes",
    venue: { name, address, countryCode, type, timeZone },
    slotId: `marlowes_window_${startAt}`,
    tableName: "Window",
    startAt,
    status,
    holdExpiresAt,
    checkinA: checkedInAt,
    checkinB: checkedInAt,
    runningLateMinutes: {},
    cancellation: null,
    createdAt: START_TIME_MS,
    reminderAt: status === "confirmed" ? getReminderTime({ startAt }) : null,
    deadlineAt: deadlines[status] ?? null,
    ...overrides,
  };
}
