import { getEffectiveTier, getTierLimits } from "@/domain/limits";

describe("getTierLimits", () => {
  it.each([
    ["free", { matches: 1, openers: 3, requests: 3, plannedDates: 1, visualRefs: 1 }],
    ["plus", { matches: 3, openers: 5, requests: 7, plannedDates: 4, visualRefs: 3 }],
    ["pro", { matches: 6, openers: null, requests: 14, plannedDates: 7, visualRefs: null }],
  ] as const)("has the default quotas of %s", (tier, expectedQuotas) => {
    expect(getTierLimits(tier, null).quotas).toEqual(expectedQuotas);
  });

  it("overrides only the weekly limit that the config names", () => {
    expect(getTierLimits("free", { free: { requests: 5 } }).quotas).toMatchObject({ requests: 5, plannedDates: 1 });
  });

  it("applies no override to Plus", () => {
    expect(getTierLimits("plus", { free: { requests: 5 }, pro: { requests: 20 } }).quotas.requests).toBe(7);
  });
});

describe("getEffectiveTier", () => {
  it("is free without a plan", () => {
    expect(getEffectiveTier(null, 0)).toBe("free");
  });

  it.each([
    [999, "pro"],
    [1000, "free"],
  ])("at nowMs=%d is %s for a Pro plan with expiresAt=1000", (nowMs, expectedTier) => {
    expect(getEffectiveTier({ tier: "pro", expiresAt: 1000 }, nowMs)).toBe(expectedTier);
  });
});
