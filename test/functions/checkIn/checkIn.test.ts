import type { Venue } from "@/domain/models/venue";
import { HOUR_MS, MINUTE_MS } from "@/domain/time";
import { createMember, createVenue } from "@/test/factories/accounts";
import { checkInMember, createConfirmedDate, createHeldDate, type DateFixture } from "@/test/factories/dates";
import { getDocument, listNotificationTypes } from "@/test/support/documents";
import { runAction } from "@/test/support/runAction";
import { setUpTestServer } from "@/test/support/setUpTestServer";
import { START_TIME_MS } from "@/test/support/startTime";

const server = setUpTestServer();

// A generated code has no zero.
const WRONG_CODE = "00000000";

function getTableCode(venue: Venue) {
  return runAction(server, venue.ownerId, "getTableCode", {});
}

function submitCode({ senderId, dateId }: DateFixture, code: string) {
  return runAction(server, senderId, "checkIn", { dateId, code });
}

/** Creates a confirmed date and sets the clock to `offsetMs` from its start. */
async function createDateAtOffset(offsetMs = 0) {
  const fixture = await createConfirmedDate(server);
  server.clock.setTime(fixture.startAt + offsetMs);
  return fixture;
}

async function listCheckInTimes({ dateId }: DateFixture) {
  const { checkinA, checkinB } = await getDocument(server, "dates", dateId);
  return [checkinA, checkinB].filter((time) => time !== null);
}

async function submitWrongCodes(fixture: DateFixture, attemptCount: number) {
  for (let attemptIndex = 0; attemptIndex < attemptCount; attemptIndex++) {
    await expect(submitCode(fixture, WRONG_CODE)).rejects.toMatchObject({ reason: "wrongTableCode" });
  }
}

describe("getTableCode", () => {
  it("returns 8 unambiguous characters that are valid for 10 minutes", async () => {
    const tableCode = await getTableCode(await createVenue(server));

    expect(tableCode).toEqual({
      code: expect.stringMatching(/^[A-HJKMNP-Z2-9]{8}$/),
      validUntil: START_TIME_MS + 10 * MINUTE_MS,
      remainingMs: 10 * MINUTE_MS,
    });
  });

  it("returns the same code until its last millisecond", async () => {
    const venue = await createVenue(server);
    const { code, validUntil } = await getTableCode(venue);
    server.clock.setTime(validUntil - 1);

    expect(await getTableCode(venue)).toEqual({ code, validUntil, remainingMs: 1 });
  });

  it("returns a new code after 10 minutes", async () => {
    const venue = await createVenue(server);
    const { code } = await getTableCode(venue);
    server.clock.advanceTime({ minutes: 10 });

    expect(await getTableCode(venue)).not.toMatchObject({ code });
  });

  it("returns one code to parallel calls", async () => {
    const venue = await createVenue(server);

    const [firstResult, secondResult] = await Promise.all([getTableCode(venue), getTableCode(venue)]);

    expect(firstResult).toEqual(secondResult);
  });
});

describe("checkIn", () => {
  it("records the first check-in for its member and leaves the date confirmed", async () => {
    const fixture = await createDateAtOffset();
    const { memberIds } = await getDocument(server, "dates", fixture.dateId);

    await checkInMember(server, fixture, memberIds[1]);

    expect(await getDocument(server, "dates", fixture.dateId)).toMatchObject({
      status: "confirmed",
      checkinA: null,
      checkinB: fixture.startAt,
      deadlineAt: fixture.startAt + 45 * MINUTE_MS,
    });
  });

  it("moves the date to checkedIn with the second check-in", async () => {
    const fixture = await createDateAtOffset();

    await checkInMember(server, fixture, fixture.senderId);
    await checkInMember(server, fixture, fixture.recipientId);

    expect(await getDocument(server, "dates", fixture.dateId)).toMatchObject({
      status: "checkedIn",
      deadlineAt: fixture.startAt + 2 * HOUR_MS,
    });
  });

  it("reaches checkedIn when both members scan in parallel", async () => {
    const { venue, dateId, senderId, recipientId } = await createDateAtOffset();
    const { code } = await getTableCode(venue);

    await Promise.all([senderId, recipientId].map((userId) => runAction(server, userId, "checkIn", { dateId, code })));

    expect(await getDocument(server, "dates", dateId)).toMatchObject({ status: "checkedIn" });
  });

  it("keeps the first time when one member checks in twice", async () => {
    const fixture = await createDateAtOffset();
    await checkInMember(server, fixture, fixture.senderId);
    server.clock.advanceTime({ minutes: 1 });

    await checkInMember(server, fixture, fixture.senderId);

    expect(await listCheckInTimes(fixture)).toEqual([fixture.startAt]);
  });

  it("notifies the other member once", async () => {
    const fixture = await createDateAtOffset();

    await checkInMember(server, fixture, fixture.senderId);
    await checkInMember(server, fixture, fixture.senderId);

    const notificationTypes = await listNotificationTypes(server, fixture.recipientId);
    expect(notificationTypes.filter((type) => type === "otherMemberCheckedIn")).toHaveLength(1);
  });

  it.each([-30 * MINUTE_MS, 30 * MINUTE_MS])("accepts a check-in %i ms from the start", async (offsetMs) => {
    const fixture = await createDateAtOffset(offsetMs);

    await checkInMember(server, fixture, fixture.senderId);

    expect(await listCheckInTimes(fixture)).toEqual([fixture.startAt + offsetMs]);
  });

  it.each([
    [-30 * MINUTE_MS - 1, "checkInNotOpen"],
    [30 * MINUTE_MS + 1, "checkInClosed"],
  ])("rejects a check-in %i ms from the start with %s", async (offsetMs, reason) => {
    const fixture = await createDateAtOffset(offsetMs);

    await expect(checkInMember(server, fixture, fixture.senderId)).rejects.toMatchObject({ reason });
  });

  it("rejects a date that the venue has not confirmed", async () => {
    const fixture = await createHeldDate(server);
    server.clock.setTime(fixture.startAt);

    const result = checkInMember(server, fixture, fixture.senderId);

    await expect(result).rejects.toMatchObject({ reason: "checkInUnavailable" });
  });

  it("rejects a cancelled date", async () => {
    const fixture = await createDateAtOffset();
    await runAction(server, fixture.recipientId, "cancelDate", { dateId: fixture.dateId });

    const result = checkInMember(server, fixture, fixture.senderId);

    await expect(result).rejects.toMatchObject({ reason: "checkInUnavailable" });
  });

  it("rejects a member who is not on the date", async () => {
    const fixture = await createDateAtOffset();

    const result = checkInMember(server, fixture, await createMember(server));

    await expect(result).rejects.toMatchObject({ reason: "notFound" });
  });
});

describe("the code of a check-in", () => {
  it.each(["abcd-2345", " ABCD 2345 ", "Abcd–2345"])("is accepted when typed as %j", async (typedCode) => {
    const fixture = await createDateAtOffset();
    const tableCode = { venueId: fixture.venue.id, code: "ABCD2345", validUntil: fixture.startAt + MINUTE_MS };
    await server.getCollection("tableCodes").doc(fixture.venue.id).set(tableCode);

    await submitCode(fixture, typedCode);

    expect(await listCheckInTimes(fixture)).toHaveLength(1);
  });

  it("is accepted in its last millisecond", async () => {
    const fixture = await createDateAtOffset();
    const { code, validUntil } = await getTableCode(fixture.venue);
    server.clock.setTime(validUntil - 1);

    await submitCode(fixture, code);

    expect(await listCheckInTimes(fixture)).toHaveLength(1);
  });

  it("is rejected after 10 minutes, even if no new code was requested", async () => {
    const fixture = await createDateAtOffset();
    const { code } = await getTableCode(fixture.venue);
    server.clock.advanceTime({ minutes: 10 });

    await expect(submitCode(fixture, code)).rejects.toMatchObject({ reason: "wrongTableCode" });
  });

  it("is rejected if it belongs to another venue", async () => {
    const fixture = await createDateAtOffset();
    await getTableCode(fixture.venue);
    const { code } = await getTableCode(await createVenue(server));

    await expect(submitCode(fixture, code)).rejects.toMatchObject({ reason: "wrongTableCode" });
  });

  it("is accepted after 4 wrong attempts", async () => {
    const fixture = await createDateAtOffset();
    await submitWrongCodes(fixture, 4);

    await checkInMember(server, fixture, fixture.senderId);

    expect(await listCheckInTimes(fixture)).toHaveLength(1);
  });

  it("is rate-limited after 5 wrong attempts, even if it is correct", async () => {
    const fixture = await createDateAtOffset();
    await submitWrongCodes(fixture, 5);

    await expect(checkInMember(server, fixture, fixture.senderId)).rejects.toMatchObject({ reason: "rateLimited" });
  });

  it("is accepted a minute after 5 wrong attempts", async () => {
    const fixture = await createDateAtOffset();
    await submitWrongCodes(fixture, 5);
    server.clock.advanceTime({ minutes: 1 });

    await checkInMember(server, fixture, fixture.senderId);

    expect(await listCheckInTimes(fixture)).toHaveLength(1);
  });
});
