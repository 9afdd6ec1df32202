import { addDays, getLocalDate, getNextLocalMidnight } from "@/domain/time";

describe("getNextLocalMidnight", () => {
  it.each([
    ["1 ms before midnight", "2027-01-14T23:59:59.999Z", "Europe/London", "2027-01-15T00:00:00.000Z"],
    ["at midnight", "2027-01-15T00:00:00Z", "Europe/London", "2027-01-16T00:00:00.000Z"],
    ["ahead of the UTC date", "2027-01-13T23:00:00Z", "Australia/Brisbane", "2027-01-14T14:00:00.000Z"],
    ["behind the UTC date", "2027-01-15T02:00:00Z", "America/Los_Angeles", "2027-01-15T08:00:00.000Z"],
    ["at a 45-minute offset", "2027-01-14T12:00:00Z", "Asia/Kathmandu", "2027-01-14T18:15:00.000Z"],
    ["on a 23-hour day", "2027-03-28T00:00:00Z", "Europe/London", "2027-03-28T23:00:00.000Z"],
    ["on a 25-hour day", "2027-11-07T04:00:00Z", "America/New_York", "2027-11-08T05:00:00.000Z"],
    ["before a day that skips 00:00", "2027-03-13T17:00:00Z", "America/Havana", "2027-03-14T05:00:00.000Z"],
    ["before a day that repeats 00:00", "2027-11-06T17:00:00Z", "America/Havana", "2027-11-07T04:00:00.000Z"],
    ["on a day that repeats 23:00", "2027-04-03T17:00:00Z", "America/Santiago", "2027-04-04T04:00:00.000Z"],
  ])("returns the start of the next day %s", (_title, now, timeZone, expectedMidnight) => {
    expect(new Date(getNextLocalMidnight(Date.parse(now), timeZone)).toISOString()).toBe(expectedMidnight);
  });
});

describe("getLocalDate", () => {
  it("returns the date in the given time zone", () => {
    expect(getLocalDate(Date.parse("2027-01-13T23:00:00Z"), "Australia/Brisbane")).toBe("2027-01-14");
  });
});

describe("addDays", () => {
  it("counts 29 February in a leap year", () => {
    expect(addDays("2028-02-28", 2)).toBe("2028-03-01");
  });
});
