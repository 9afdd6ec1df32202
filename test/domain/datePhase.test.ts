import { getDatePhase } from "@/domain/datePhase";
import { MINUTE_MS } from "@/domain/time";

import { buildPlannedDate } from "../builders/dates";

const { startAt, holdExpiresAt } = buildPlannedDate();

describe("getDatePhase", () => {
  it.each([
    [-30 * MINUTE_MS - 1, "confirmed"],
    [-30 * MINUTE_MS, "checkInOpen"],
    [30 * MINUTE_MS, "checkInOpen"],
    [30 * MINUTE_MS + 1, "checkInClosed"],
    [45 * MINUTE_MS - 1, "checkInClosed"],
    [45 * MINUTE_MS, "noShowByBoth"],
  ])("maps a confirmed date %i ms after its start to %s", (offsetMs, expectedPhase) => {
    expect(getDatePhase(buildPlannedDate(), "maya", startAt + offsetMs)).toBe(expectedPhase);
  });

  it.each([
    [-1, "held"],
    [0, "holdExpired"],
  ])("maps a held date %i ms after holdExpiresAt to %s", (offsetMs, expectedPhase) => {
    expect(getDatePhase(buildPlannedDate({ status: "held" }), "maya", holdExpiresAt + offsetMs)).toBe(expectedPhase);
  });

  it.each([
    [120 * MINUTE_MS - 1, "checkedIn"],
    [120 * MINUTE_MS, "completed"],
  ])("maps a checked-in date %i ms after its start to %s", (offsetMs, expectedPhase) => {
    expect(getDatePhase(buildPlannedDate({ status: "checkedIn" }), "maya", startAt + offsetMs)).toBe(expectedPhase);
  });

  it.each([
    ["maya", "noShowByOther"],
    ["theo", "noShowBySelf"],
  ])("gives userId=%s the phase %s if only maya checked in", (userId, expectedPhase) => {
    const plannedDate = buildPlannedDate({ status: "noShow", checkinA: startAt });

    expect(getDatePhase(plannedDate, userId, startAt + 45 * MINUTE_MS)).toBe(expectedPhase);
  });
});
