import { getTierLimits } from "@/domain/limits";
import { buildEmptyUsage, type Usage } from "@/domain/models/usage";
import { calculateQuota, getNextMatchAt } from "@/domain/quota";
import { DAY_MS, HOUR_MS } from "@/domain/time";

const NOON = Date.parse("2027-01-14T12:00:00Z");
const MIDNIGHT = Date.parse("2027-01-15T00:00:00Z");
const FREE = getTierLimits("free", null);
const PLUS = getTierLimits("plus", null);
const PRO = getTierLimits("pro", null);

function buildUsage(overrides: Partial<Usage>): Usage {
  return { ...buildEmptyUsage("member"), ...overrides };
}

function buildMatchUsage(count: number, lastMatchAt: number): Usage {
  return buildUsage({ matches: { count, resetsAt: MIDNIGHT, timeZone: "Europe/London" }, lastMatchAt });
}

describe("calculateQuota", () => {
  it("counts a request until 1 ms before it is 7 days old", () => {
    const quota = calculateQuota("requests", buildUsage({ requestSentTimes: [NOON] }), FREE, NOON + 7 * DAY_MS - 1);

    expect(quota).toMatchObject({ usedCount: 1, remainingCount: 2, resetsAt: NOON + 7 * DAY_MS });
  });

  it("stops counting a request that is 7 days old", () => {
    const quota = calculateQuota("requests", buildUsage({ requestSentTimes: [NOON] }), FREE, NOON + 7 * DAY_MS);

    expect(quota).toMatchObject({ usedCount: 0, remainingCount: 3, resetsAt: null });
  });

  it("frees a use only when the excess from a downgrade has expired", () => {
    const plannedDates = [
      { requestId: "second", acceptedAt: NOON },
      { requestId: "first", acceptedAt: NOON - DAY_MS },
    ];

    const quota = calculateQuota("plannedDates", buildUsage({ plannedDates }), FREE, NOON);

    expect(quota).toMatchObject({ usedCount: 2, remainingCount: 0, resetsAt: NOON + 7 * DAY_MS });
  });

  it("counts only the opener reservations that have not expired", () => {
    const openerReservations = [
      { id: "expired", expiresAt: NOON },
      { id: "live", expiresAt: NOON + 1 },
    ];

    expect(calculateQuota("openers", buildUsage({ openerReservations }), FREE, NOON).usedCount).toBe(1);
  });

  it("has no remaining count for an unlimited quota", () => {
    expect(calculateQuota("visualRefs", buildUsage({ visualRefCount: 40 }), PRO, NOON).remainingCount).toBeNull();
  });
});

describe("getNextMatchAt", () => {
  const lateEvening = MIDNIGHT - HOUR_MS;

  it("is null before the first match", () => {
    expect(getNextMatchAt(buildUsage({}), FREE, NOON)).toBeNull();
  });

  describe.each([
    ["Free after its match", FREE, buildMatchUsage(1, lateEvening), MIDNIGHT],
    ["Plus after one match", PLUS, buildMatchUsage(1, NOON), NOON + 8 * HOUR_MS],
    ["Plus after a match at 23:00", PLUS, buildMatchUsage(3, lateEvening), MIDNIGHT + 7 * HOUR_MS],
    ["Plus after three matches", PLUS, buildMatchUsage(3, NOON), MIDNIGHT],
    ["Pro after five matches", PRO, buildMatchUsage(5, NOON), NOON + 4 * HOUR_MS],
    ["Pro after six matches", PRO, buildMatchUsage(6, NOON), MIDNIGHT],
  ])("for %s", (_title, limits, usage, expectedMatchAt) => {
    it("returns the boundary 1 ms before it", () => {
      expect(getNextMatchAt(usage, limits, expectedMatchAt - 1)).toBe(expectedMatchAt);
    });

    it("is null at the boundary", () => {
      expect(getNextMatchAt(usage, limits, expectedMatchAt)).toBeNull();
    });
  });
});
