import { getDailyCount, incrementDailyCounter } from "@/domain/dailyCounter";

const NOON = Date.parse("2027-01-14T12:00:00Z");
const MIDNIGHT = Date.parse("2027-01-15T00:00:00Z");
const COUNTER = { count: 1, resetsAt: MIDNIGHT, timeZone: "Europe/London" };

describe("getDailyCount", () => {
  it("keeps the count until 1 ms before the reset", () => {
    expect(getDailyCount(COUNTER, MIDNIGHT - 1)).toBe(1);
  });

  it("is 0 from the reset", () => {
    expect(getDailyCount(COUNTER, MIDNIGHT)).toBe(0);
  });
});

describe("incrementDailyCounter", () => {
  it("starts a counter that resets at local midnight", () => {
    expect(incrementDailyCounter(null, NOON, "Europe/London")).toEqual(COUNTER);
  });

  it("keeps the reset time of the current day after a change of time zone", () => {
    expect(incrementDailyCounter(COUNTER, NOON, "Asia/Tokyo")).toEqual({ ...COUNTER, count: 2 });
  });

  it("does not shorten the next day after a move east", () => {
    expect(incrementDailyCounter(COUNTER, MIDNIGHT, "Asia/Tokyo").resetsAt).toBe(Date.parse("2027-01-16T15:00:00Z"));
  });

  it("uses the next local midnight of the new time zone after an unused day", () => {
    const counter = incrementDailyCounter(COUNTER, Date.parse("2027-01-20T03:00:00Z"), "Asia/Tokyo");

    expect(counter).toEqual({ count: 1, resetsAt: Date.parse("2027-01-20T15:00:00Z"), timeZone: "Asia/Tokyo" });
  });
});
