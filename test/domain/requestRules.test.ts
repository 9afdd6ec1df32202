import type { TimeWindow } from "@/domain/models/dateRequest";
import {
  calculateRequestExpiry,
  hasSameWindows,
  isWindowBookable,
  validateWindow,
  validateWindows,
} from "@/domain/requestRules";
import { convertLocalTimeToEpochMs, DAY_MS, HOUR_MS } from "@/domain/time";
import { START_TIME_MS } from "@/test/support/startTime";

function buildWindow(leadTimeMs: number, durationMs = 3 * HOUR_MS): TimeWindow {
  return { start: START_TIME_MS + leadTimeMs, end: START_TIME_MS + leadTimeMs + durationMs };
}

function buildDailyWindows(dayOffsets: number[]): TimeWindow[] {
  return dayOffsets.map((dayOffset) => buildWindow(dayOffset * DAY_MS));
}

describe("validateWindow", () => {
  it.each([
    ["ends before it starts", buildWindow(DAY_MS, -HOUR_MS), "windowDurationInvalid"],
    ["lasts 1 ms under 1 hour", buildWindow(DAY_MS, HOUR_MS - 1), "windowDurationInvalid"],
    ["lasts 1 hour", buildWindow(DAY_MS, HOUR_MS), null],
    ["lasts 6 hours", buildWindow(DAY_MS, 6 * HOUR_MS), null],
    ["lasts 1 ms over 6 hours", buildWindow(DAY_MS, 6 * HOUR_MS + 1), "windowDurationInvalid"],
    ["starts 1 ms under 6 hours ahead", buildWindow(6 * HOUR_MS - 1), "windowTooSoon"],
    ["starts 6 hours ahead", buildWindow(6 * HOUR_MS), null],
    ["starts 14 days ahead", buildWindow(14 * DAY_MS), null],
    ["starts 1 ms over 14 days ahead", buildWindow(14 * DAY_MS + 1), "windowTooFar"],
  ])("validates a window that %s", (_description, window, expectedReason) => {
    expect(validateWindow(window, START_TIME_MS)).toBe(expectedReason);
  });

  it("measures elapsed time across the end of daylight saving", () => {
    const start = convertLocalTimeToEpochMs("2027-10-30", "21:00", "Europe/London");
    const end = convertLocalTimeToEpochMs("2027-10-31", "03:00", "Europe/London");

    expect(validateWindow({ start, end }, start - DAY_MS)).toBe("windowDurationInvalid");
  });
});

describe("validateWindows", () => {
  it.each([
    [[1], "windowCountInvalid"],
    [[1, 2], null],
    [[1, 2, 3], null],
    [[1, 2, 3, 4], "windowCountInvalid"],
    [[1, 2, 1], "windowDuplicated"],
    [[1, 15], "windowTooFar"],
  ])("for windows in %j days returns %s", (dayOffsets, expectedReason) => {
    expect(validateWindows(buildDailyWindows(dayOffsets), START_TIME_MS)).toBe(expectedReason);
  });
});

describe("hasSameWindows", () => {
  it.each([
    [[2, 1], true],
    [[1, 3], false],
    [[1, 2, 3], false],
  ])("compares windows in [1,2] days with windows in %j days as %s", (dayOffsets, expected) => {
    expect(hasSameWindows(buildDailyWindows([1, 2]), buildDailyWindows(dayOffsets))).toBe(expected);
  });
});

describe("isWindowBookable", () => {
  const window = buildWindow(DAY_MS);

  it("is true while the window ends more than 3 hours ahead", () => {
    expect(isWindowBookable(window, window.end - 3 * HOUR_MS - 1)).toBe(true);
  });

  it("is false once the window ends 3 hours ahead", () => {
    expect(isWindowBookable(window, window.end - 3 * HOUR_MS)).toBe(false);
  });
});

describe("calculateRequestExpiry", () => {
  it("is 48 hours after the request was sent", () => {
    expect(calculateRequestExpiry(buildDailyWindows([1, 5]), START_TIME_MS)).toBe(START_TIME_MS + 48 * HOUR_MS);
  });

  it("is the booking deadline of the last window if that is earlier", () => {
    const windows = [buildWindow(30 * HOUR_MS, 4 * HOUR_MS), buildWindow(6 * HOUR_MS)];

    expect(calculateRequestExpiry(windows, START_TIME_MS)).toBe(START_TIME_MS + 31 * HOUR_MS);
  });
});
