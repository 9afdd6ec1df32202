import { HOUR_MS, MINUTE_MS } from "@/domain/time";
import {
  checkInMember,
  createCheckedInDate,
  createConfirmedDate,
  createHeldDate,
  type DateFixture,
} from "@/test/factories/dates";
import { getDocument } from "@/test/support/documents";
import { runAction } from "@/test/support/runAction";
import { setUpTestServer } from "@/test/support/setUpTestServer";

const server = setUpTestServer();

function cancelAsSender({ senderId, dateId }: DateFixture): Promise<unknown> {
  return runAction(server, senderId, "cancelDate", { dateId });
}

describe("cancelDate", () => {
  it("records nothing exactly 3 hours before the start", async () => {
    const date = await createConfirmedDate(server);
    server.clock.setTime(date.startAt - 3 * HOUR_MS);

    await cancelAsSender(date);

    expect(await getDocument(server, "profiles", date.senderId)).toMatchObject({ lateCancellations: [] });
  });

  it("records one late cancellation under 3 hours before the start, however often it is called", async () => {
    const date = await createConfirmedDate(server);
    const cancelledAt = date.startAt - 3 * HOUR_MS + 1;
    server.clock.setTime(cancelledAt);

    await cancelAsSender(date);
    server.clock.advanceTime({ seconds: 5 });
    await cancelAsSender(date);

    expect(await getDocument(server, "profiles", date.senderId)).toMatchObject({
      lateCancellations: [{ cancelledAt, isBlock: false }],
    });
  });

  it("records nothing for a member who cancels second", async () => {
    const date = await createConfirmedDate(server);
    server.clock.setTime(date.startAt - HOUR_MS);
    await runAction(server, date.recipientId, "cancelDate", { dateId: date.dateId });

    await cancelAsSender(date);

    expect(await getDocument(server, "profiles", date.senderId)).toMatchObject({ lateCancellations: [] });
  });

  it("succeeds when only the caller has checked in", async () => {
    const date = await createConfirmedDate(server);
    server.clock.setTime(date.startAt);
    await checkInMember(server, date, date.senderId);

    await expect(cancelAsSender(date)).resolves.toBeUndefined();
  });

  it("rejects once the other member has checked in", async () => {
    const date = await createConfirmedDate(server);
    server.clock.setTime(date.startAt);
    await checkInMember(server, date, date.recipientId);

    await expect(cancelAsSender(date)).rejects.toMatchObject({ reason: "otherMemberCheckedIn" });
  });

  it("rejects a checked-in date", async () => {
    await expect(cancelAsSender(await createCheckedInDate(server))).rejects.toMatchObject({
      reason: "dateNotUpcoming",
    });
  });

  it("rejects a no-show that has not been processed", async () => {
    const date = await createConfirmedDate(server);
    server.clock.setTime(date.startAt + 45 * MINUTE_MS);

    await expect(cancelAsSender(date)).rejects.toMatchObject({ reason: "dateNotUpcoming" });
  });

  it("rejects a date that the venue has released, because its request is still live", async () => {
    const date = await createHeldDate(server);
    await runAction(server, date.venue.ownerId, "declineBooking", { dateId: date.dateId });

    await expect(cancelAsSender(date)).rejects.toMatchObject({ reason: "bookingReleased" });
  });
});
