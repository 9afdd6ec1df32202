import { getTierLimits } from "@/domain/limits";
import type { DateRequest, TimeWindow } from "@/domain/models/dateRequest";
import type { DateStatus } from "@/domain/models/plannedDate";
import type { Slot } from "@/domain/models/slot";
import { canSendRequest, getPairId, isPairBlocked } from "@/domain/pairs";
import { calculateQuota } from "@/domain/quota";
import { DAY_MS, type EpochMs, getLocalDate, HOUR_MS } from "@/domain/time";

import { buildCall, buildMemberCalls, type Command, defineCommand } from "./Command";
import { MEMBER_IDS, TIERS_BY_MEMBER_ID, VENUE_IDS } from "./Simulation";
import { isAccountActive, type State } from "./State";

/** Every request of one day proposes the same two evenings, so that pairs compete for slots. */
function buildProposal(nowMs: EpochMs) {
  const windows = [1, 2].map((dayCount): TimeWindow => {
    const start = (Math.floor(nowMs / DAY_MS) + dayCount) * DAY_MS + 17 * HOUR_MS;
    return { start, end: start + 5 * HOUR_MS };
  });
  return { windows, venueType: "wineBar" } as const;
}

function getDayRange(timeMs: EpochMs) {
  const date = getLocalDate(timeMs, "Europe/London");
  return { fromDate: date, toDate: date };
}

function needsTable({ isLive, status, dateId }: DateRequest): boolean {
  return isLive && status === "accepted" && dateId === null;
}

function listWindowSlots({ slots }: State, { acceptedWindow, windows }: DateRequest): Slot[] {
  const offeredWindows = acceptedWindow === null ? windows : [acceptedWindow];
  return slots.filter(({ startAt }) => offeredWindows.some(({ start, end }) => start <= startAt && startAt < end));
}

function canAskAgain(state: State, { memberIds, fromUser, toUser }: DateRequest): boolean {
  const pair = state.pairs.find((candidate) => getPairId(candidate.memberIds) === getPairId(memberIds));
  const isReachable = pair?.liveRequestId === null && !isPairBlocked(pair) && isAccountActive(state, toUser);
  return isReachable && canSendRequest(pair, fromUser, { hasListedMatch: false });
}

function hasPlannedDateQuota({ usage, nowMs }: State, { memberIds }: DateRequest): boolean {
  return usage
    .filter(({ userId }) => memberIds.includes(userId))
    .every((memberUsage) => {
      const limits = getTierLimits(TIERS_BY_MEMBER_ID[memberUsage.userId] ?? "free", null);
      return calculateQuota("plannedDates", memberUsage, limits, nowMs).remainingCount !== 0;
    });
}

function defineAcceptance(weight: number, { isWithinQuota }: { isWithinQuota: boolean }): Command {
  return defineCommand(weight, (state, selectTargets) =>
    selectTargets(state.requests, ({ status, expiresAt }) => status === "pending" && state.nowMs < expiresAt)
      .filter((request) => hasPlannedDateQuota(state, request) === isWithinQuota)
      .flatMap(({ id, toUser }) =>
        [0, 1].map((windowIndex) => buildCall(toUser, "acceptDateRequest", { requestId: id, windowIndex })),
      ),
  );
}

function defineVenueDecision(
  weight: number,
  action: "confirmBooking" | "declineBooking" | "cancelBooking",
  expectedStatus: DateStatus,
): Command {
  return defineCommand(weight, ({ dates }, selectTargets) =>
    selectTargets(dates, ({ status }) => status === expectedStatus).map(({ id, venueId }) =>
      buildCall(venueId, action, { dateId: id }),
    ),
  );
}

/** From a match to a confirmed date, and the ways in which either side can end it. */
export const BOOKING_COMMANDS: Record<string, Command> = {
  refreshMatches: defineCommand(6, () => MEMBER_IDS.map((userId) => buildCall(userId, "refreshMatches", {}))),

  passMatch: defineCommand(0.5, ({ matches }) =>
    matches.map(({ id, deliveredTo }) => buildCall(deliveredTo, "passMatch", { matchId: id })),
  ),

  sendDateRequest: defineCommand(10, ({ matches, nowMs }, selectTargets) =>
    selectTargets(matches, ({ status, deliveredAt }) => status === "new" && nowMs < deliveredAt + 7 * DAY_MS).map(
      ({ id, userA, userB }) =>
        buildCall(userA, "sendDateRequest", { ...buildProposal(nowMs), otherUserId: userB, matchId: id }),
    ),
  ),

  resendDateRequest: defineCommand(8, (state, selectTargets) =>
    selectTargets(state.requests, (request) => canAskAgain(state, request)).map(({ fromUser, toUser }) =>
      buildCall(fromUser, "sendDateRequest", { ...buildProposal(state.nowMs), otherUserId: toUser, matchId: null }),
    ),
  ),

  acceptDateRequest: defineAcceptance(25, { isWithinQuota: true }),
  acceptOverQuota: defineAcceptance(8, { isWithinQuota: false }),

  declineDateRequest: defineCommand(1, ({ requests }, selectTargets) =>
    selectTargets(requests, ({ status }) => status === "pending").map(({ id, toUser }) =>
      buildCall(toUser, "declineDateRequest", { requestId: id }),
    ),
  ),

  cancelDateRequest: defineCommand(1, ({ requests }, selectTargets) =>
    selectTargets(requests, ({ isLive }) => isLive).flatMap((request) =>
      buildMemberCalls(request, "cancelDateRequest", { requestId: request.id }),
    ),
  ),

  publishSlots: defineCommand(25, (state, selectTargets) =>
    selectTargets(state.requests, (request) => needsTable(request) && listWindowSlots(state, request).length === 0)
      .flatMap(({ acceptedWindow }) => acceptedWindow ?? [])
      .filter(({ start }) => state.nowMs < start)
      .flatMap(({ start }) => {
        const schedule = { weekdays: [0, 1, 2, 3, 4, 5, 6], times: ["18:00", "20:00"], tableIds: ["window"] };
        return VENUE_IDS.map((venueId) => buildCall(venueId, "publishSlots", { ...getDayRange(start), ...schedule }));
      }),
  ),

  holdSlot: defineCommand(25, (state, selectTargets) =>
    selectTargets(state.requests, (request) => needsTable(request) && state.nowMs < Number(request.deadlineAt)).flatMap(
      (request) =>
        listWindowSlots(state, request).flatMap(({ id }) =>
          buildMemberCalls(request, "holdSlot", { requestId: request.id, slotId: id }),
        ),
    ),
  ),

  confirmBooking: defineVenueDecision(20, "confirmBooking", "held"),
  declineBooking: defineVenueDecision(2, "declineBooking", "held"),
  cancelBooking: defineVenueDecision(1, "cancelBooking", "confirmed"),

  cancelDate: defineCommand(1.5, ({ dates }, selectTargets) =>
    selectTargets(dates, ({ status }) => status === "held" || status === "confirmed").flatMap((date) =>
      buildMemberCalls(date, "cancelDate", { dateId: date.id }),
    ),
  ),

  removeSlot: defineCommand(0.5, ({ slots, nowMs }, selectTargets) =>
    selectTargets(slots, ({ startAt }) => nowMs < startAt).map(({ id, venueId }) =>
      buildCall(venueId, "removeSlot", { slotId: id }),
    ),
  ),

  closeDateRange: defineCommand(0.5, ({ dates, nowMs }, selectTargets) =>
    selectTargets(dates, ({ startAt }) => nowMs < startAt).map(({ id, venueId, startAt }) =>
      buildCall(venueId, "closeDateRange", { ...getDayRange(startAt), dateIds: [id] }),
    ),
  ),
};
