import { canSetRunningLate, hasCheckedIn, isCheckInOpen, isDateUpcoming, isLateCancellation } from "@/domain/dateRules";
import { HOUR_MS, MINUTE_MS } from "@/domain/time";
import { buildPlannedDate } from "@/test/builders/dates";

const confirmedDate = buildPlannedDate();
const { startAt } = confirmedDate;

describe("isCheckInOpen", () => {
  it.each([
    [-30 * MINUTE_MS - 1, false],
    [-30 * MINUTE_MS, true],
    [30 * MINUTE_MS, true],
    [30 * MINUTE_MS + 1, false],
  ])("%i ms from the start is %s", (offsetMs, expected) => {
    expect(isCheckInOpen(confirmedDate, startAt + offsetMs)).toBe(expected);
  });

  it("is false for a held date", () => {
    expect(isCheckInOpen(buildPlannedDate({ status: "held" }), startAt)).toBe(false);
  });
});

describe("hasCheckedIn", () => {
  it.each([
    ["maya", true],
    ["theo", false],
  ])("with only checkinA set, for %s is %s", (userId, expected) => {
    expect(hasCheckedIn(buildPlannedDate({ checkinA: startAt }), userId)).toBe(expected);
  });
});

describe("isDateUpcoming", () => {
  it.each([
    [45 * MINUTE_MS - 1, true],
    [45 * MINUTE_MS, false],
  ])("for a confirmed date %i ms after the start is %s", (offsetMs, expected) => {
    expect(isDateUpcoming(confirmedDate, startAt + offsetMs)).toBe(expected);
  });
});

describe("isLateCancellation", () => {
  const heldDate = buildPlannedDate({ status: "held", holdExpiresAt: startAt - HOUR_MS });

  it("is true for an active hold under 3 hours before the start", () => {
    expect(isLateCancellation(heldDate, heldDate.holdExpiresAt - 1)).toBe(true);
  });

  it("is false once the hold has expired", () => {
    expect(isLateCancellation(heldDate, heldDate.holdExpiresAt)).toBe(false);
  });
});

describe("canSetRunningLate", () => {
  it("is true at the last instant of check-in", () => {
    expect(canSetRunningLate(confirmedDate, "maya", startAt + 30 * MINUTE_MS)).toBe(true);
  });

  it("is false for a member who has checked in", () => {
    expect(canSetRunningLate(buildPlannedDate({ checkinA: startAt }), "maya", startAt)).toBe(false);
  });

  it("is false for a held date", () => {
    expect(canSetRunningLate(buildPlannedDate({ status: "held" }), "maya", startAt)).toBe(false);
  });
});
