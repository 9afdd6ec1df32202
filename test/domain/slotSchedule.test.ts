import {
  areTimesOverlapping,
  countScheduleSlots,
  getRangeBounds,
  listScheduleStartTimes,
  selectFreeStartTimes,
  type SlotSchedule,
} from "@/domain/slotSchedule";
import { HOUR_MS } from "@/domain/time";

import { buildSlotSchedule } from "../builders/slots";

function listStartInstants(overrides: Partial<SlotSchedule>, timeZone: string) {
  return listScheduleStartTimes(buildSlotSchedule(overrides), timeZone).map((time) => new Date(time).toISOString());
}

describe("listScheduleStartTimes", () => {
  it("keeps 19:00 in New York when daylight saving time ends", () => {
    const instants = listStartInstants({ fromDate: "2027-11-06", toDate: "2027-11-07" }, "America/New_York");

    expect(instants).toEqual(["2027-11-06T23:00:00.000Z", "2027-11-08T00:00:00.000Z"]);
  });

  it("keeps 19:00 in London when daylight saving time starts", () => {
    const instants = listStartInstants({ fromDate: "2027-03-27", toDate: "2027-03-28" }, "Europe/London");

    expect(instants).toEqual(["2027-03-27T19:00:00.000Z", "2027-03-28T18:00:00.000Z"]);
  });

  it("selects weekdays in the venue's time zone", () => {
    const fridayMornings = { fromDate: "2027-01-14", toDate: "2027-01-20", weekdays: [5], times: ["09:00"] };

    expect(listStartInstants(fridayMornings, "Australia/Brisbane")).toEqual(["2027-01-14T23:00:00.000Z"]);
  });
});

describe("countScheduleSlots", () => {
  it("multiplies the matching days, the times and the tables", () => {
    const schedule = buildSlotSchedule({
      fromDate: "2027-02-01",
      toDate: "2027-02-28",
      weekdays: [5, 6],
      times: ["18:00", "20:00", "22:00"],
      tableIds: ["window", "booth"],
    });

    expect(countScheduleSlots(schedule)).toBe(48);
  });
});

describe("getRangeBounds", () => {
  it("spans 25 hours on the day when daylight saving time ends", () => {
    const { start, end } = getRangeBounds({ fromDate: "2027-11-07", toDate: "2027-11-07" }, "America/New_York");

    expect(end - start).toBe(25 * HOUR_MS);
  });
});

describe("areTimesOverlapping", () => {
  it.each([
    ["18:00", "19:59", true],
    ["18:00", "20:00", false],
    ["23:00", "00:59", true],
    ["23:00", "01:00", false],
  ])("for %s and %s is %s", (leftTime, rightTime, expected) => {
    expect(areTimesOverlapping(leftTime, rightTime)).toBe(expected);
  });
});

describe("selectFreeStartTimes", () => {
  it("accepts a slot that starts as an existing one ends", () => {
    expect(selectFreeStartTimes([2 * HOUR_MS], [0])).toEqual([2 * HOUR_MS]);
  });

  it("drops a slot that starts 1 ms before an existing one ends", () => {
    expect(selectFreeStartTimes([2 * HOUR_MS - 1], [0])).toEqual([]);
  });

  it("drops a slot that overlaps an earlier candidate", () => {
    expect(selectFreeStartTimes([0, HOUR_MS], [])).toEqual([0]);
  });
});
