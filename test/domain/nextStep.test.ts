import { findNextStep } from "@/domain/nextStep";
import { DAY_MS } from "@/domain/time";

import { buildDateRequest, buildPlannedDate } from "../builders/dates";
import { START_TIME_MS } from "../support/startTime";

function findRecipientStep(activity: Partial<Parameters<typeof findNextStep>[0]>) {
  return findNextStep({ liveRequests: [], upcomingDates: [], unratedDate: null, ...activity }, "theo", START_TIME_MS);
}

describe("findNextStep", () => {
  it("ranks a check-in above a request", () => {
    const upcomingDates = [buildPlannedDate({ startAt: START_TIME_MS })];

    expect(findRecipientStep({ liveRequests: [buildDateRequest()], upcomingDates })?.kind).toBe("checkIn");
  });

  it("ranks an acceptance with no table above a pending request", () => {
    const liveRequests = [buildDateRequest({ status: "accepted" }), buildDateRequest()];

    expect(findRecipientStep({ liveRequests })?.kind).toBe("pickTable");
  });

  it("returns the older of two pending requests", () => {
    const liveRequests = [buildDateRequest({ id: "newer" }), buildDateRequest({ id: "older" })];

    expect(findRecipientStep({ liveRequests })?.subject.id).toBe("older");
  });

  it("ignores a request that the member sent", () => {
    expect(findRecipientStep({ liveRequests: [buildDateRequest({ fromUser: "theo", toUser: "maya" })] })).toBeNull();
  });

  it("ignores a pending request from its deadline", () => {
    expect(findRecipientStep({ liveRequests: [buildDateRequest({ expiresAt: START_TIME_MS })] })).toBeNull();
  });

  it.each([
    [7 * DAY_MS - 1, "giveFeedback"],
    [7 * DAY_MS, undefined],
  ])("maps an unrated date %i ms after its start to %s", (ageMs, expectedKind) => {
    const unratedDate = buildPlannedDate({ status: "completed", startAt: START_TIME_MS - ageMs });

    expect(findRecipientStep({ unratedDate })?.kind).toBe(expectedKind);
  });
});
