import { hasCheckedIn, isHoldExpired } from "@/domain/dateRules";
import type { DateRequest } from "@/domain/models/dateRequest";
import { ERASED_USER_ID } from "@/domain/models/user";
import { convertLocalTimeToEpochMs, DAY_MS, getLocalDate, HOUR_MS } from "@/domain/time";

import { MEMBER_IDS, type Model, TIERS_BY_MEMBER_ID } from "./Simulation";
import { isAccountActive, type State } from "./State";

const QUOTAS_BY_TIER = {
  free: { matches: 1, openers: 3, requests: 3, plannedDates: 1 },
  plus: { matches: 3, openers: 5, requests: 7, plannedDates: 4 },
  pro: { matches: 6, openers: Infinity, requests: 14, plannedDates: 7 },
};

function assertSlotsAgreeWithDates({ slots, dates }: State): void {
  for (const slot of slots) {
    const [date, ...otherDates] = dates.filter(({ slotId, status }) => slotId === slot.id && status !== "cancelled");
    const reservedState = date?.status === "held" ? "held" : "booked";

    expect(otherDates).toEqual([]);
    expect(slot).toMatchObject(date ? { state: reservedState, dateId: date.id } : { state: "open", dateId: null });
  }
}

function assertUpcomingDatesAreServiceable(state: State): void {
  const upcomingDates = state.dates.filter(
    ({ status, startAt }) => (status === "held" || status === "confirmed") && state.nowMs < startAt,
  );
  for (const { slotId, venueId, memberIds } of upcomingDates) {
    expect(state.slots.map(({ id }) => id)).toContain(slotId);
    expect([venueId, ...memberIds].filter((userId) => !isAccountActive(state, userId))).toEqual([]);
  }
}

function assertNoOverlappingDates({ dates, nowMs }: State): void {
  const liveDates = dates.filter((date) => date.deadlineAt !== null && !isHoldExpired(date, nowMs));
  for (const userId of MEMBER_IDS) {
    const ownDates = liveDates.filter(({ memberIds }) => memberIds.includes(userId));
    for (const date of ownDates) {
      expect(ownDates.filter(({ startAt }) => Math.abs(startAt - date.startAt) < 2 * HOUR_MS)).toEqual([date]);
    }
  }
}

function assertPairsAgreeWithRequests({ pairs, requests }: State): void {
  const liveRequests = requests.filter(({ isLive, memberIds }) => isLive && !memberIds.includes(ERASED_USER_ID));

  expect(pairs.flatMap(({ liveRequestId }) => liveRequestId ?? []).sort()).toEqual(
    liveRequests.map(({ id }) => id).sort(),
  );
}

/** The acceptances of the last 7 days, except those cancelled, expired, or missed only by the other member. */
function listCountedAcceptances({ requests, dates, nowMs }: State, userId: string): DateRequest[] {
  return requests.filter(({ memberIds, status, acceptedAt, dateId }) => {
    const date = dates.find(({ id }) => id === dateId);
    const isRefunded = status !== "accepted" || (date?.status === "noShow" && hasCheckedIn(date, userId));
    return memberIds.includes(userId) && nowMs < Number(acceptedAt) + 7 * DAY_MS && !isRefunded;
  });
}

/** Counts what was created, and not the server's counters. */
function assertNoQuotaExceeded(state: State, { openerUses }: Model): void {
  const { matches, requests, nowMs } = state;
  const midnightAt = convertLocalTimeToEpochMs(getLocalDate(nowMs, "Europe/London"), "00:00", "Europe/London");

  for (const [userId, tier] of Object.entries(TIERS_BY_MEMBER_ID)) {
    const quotas = QUOTAS_BY_TIER[tier];
    const dailyMatches = matches.filter((match) => match.deliveredTo === userId && match.deliveredAt >= midnightAt);
    const dailyOpenerUses = openerUses.filter((use) => use.userId === userId && use.usedAt >= midnightAt);
    const weeklyRequests = requests.filter(
      ({ fromUser, createdAt }) => fromUser === userId && nowMs < createdAt + 7 * DAY_MS,
    );

    expect(dailyMatches.length).toBeLessThanOrEqual(quotas.matches);
    expect(dailyOpenerUses.length).toBeLessThanOrEqual(quotas.openers);
    expect(weeklyRequests.length).toBeLessThanOrEqual(quotas.requests);
    expect(listCountedAcceptances(state, userId).length).toBeLessThanOrEqual(quotas.plannedDates);
  }
}

function assertWeeklyCountersAreExact(state: State): void {
  for (const { userId, plannedDates } of state.usage) {
    const countedDates = plannedDates.filter(({ acceptedAt }) => state.nowMs < acceptedAt + 7 * DAY_MS);
    const expectedRequestIds = listCountedAcceptances(state, userId).map(({ id }) => id);

    expect(countedDates.map(({ requestId }) => requestId).sort()).toEqual(expectedRequestIds.sort());
  }
}

/** The vendor holds one charge for each paid or served order, and any other charge is due for reconciliation. */
function assertChargesAgreeWithOrders({ orders, charges }: State): void {
  const reconciledOrderIds = orders.filter(({ reconcileAt }) => reconcileAt !== null).map(({ id }) => id);
  const keptCharges = charges.filter(
    ({ orderId, status }) => status !== "declined" && status !== "refunded" && !reconciledOrderIds.includes(orderId),
  );
  const paidOrders = orders.filter(({ status }) => status === "paid" || status === "served");

  expect(keptCharges.map(({ orderId, amountMinor, status }) => [orderId, amountMinor, status]).sort()).toEqual(
    paidOrders.map(({ id, totalMinor }) => [id, totalMinor, "succeeded"]).sort(),
  );
  expect(orders.filter(({ status, reconcileAt }) => status === "pending" && reconcileAt === null)).toEqual([]);
}

export function assertInvariants(state: State, model: Model): void {
  assertSlotsAgreeWithDates(state);
  assertUpcomingDatesAreServiceable(state);
  assertNoOverlappingDates(state);
  assertPairsAgreeWithRequests(state);
  assertNoQuotaExceeded(state, model);
  assertWeeklyCountersAreExact(state);
  assertChargesAgreeWithOrders(state);
}
