import type { ActionInput } from "@/domain/actions";
import { HOUR_MS, MINUTE_MS } from "@/domain/time";
import { sendDateReminder } from "@/functions/src/booking/sendDateReminder";
import { markNoShow } from "@/functions/src/checkIn/markNoShow";
import { checkInMember, createCheckedInDate, createConfirmedDate, type DateFixture } from "@/test/factories/dates";
import {
  countPlannedDates,
  deleteNotifications,
  getPairDocument,
  listNotificationsByParty,
} from "@/test/support/bookingState";
import { getDocument, listDocuments } from "@/test/support/documents";
import { runAction } from "@/test/support/runAction";
import { setUpTestServer } from "@/test/support/setUpTestServer";

const server = setUpTestServer();

/** Creates a confirmed date with no notifications, and sets the clock to `offsetMs` from its start. */
async function createDateAtOffset(offsetMs: number): Promise<DateFixture> {
  const date = await createConfirmedDate(server);
  await deleteNotifications(server);
  server.clock.setTime(date.startAt + offsetMs);
  return date;
}

describe("sendDateReminder", () => {
  it("reminds both members once, 4 hours before the start", async () => {
    const date = await createDateAtOffset(-4 * HOUR_MS);

    await sendDateReminder(server, date.dateId);
    await sendDateReminder(server, date.dateId);

    expect(await listNotificationsByParty(server, date)).toEqual({
      sender: ["dateReminder"],
      recipient: ["dateReminder"],
      venue: [],
    });
  });

  it.each([
    ["1 ms early", -4 * HOUR_MS - 1],
    ["once the date has started", 0],
  ])("sends nothing %s", async (_description, offsetMs) => {
    const { dateId } = await createDateAtOffset(offsetMs);

    await sendDateReminder(server, dateId);

    expect(await listDocuments(server, "notifications")).toEqual([]);
  });
});

describe("setRunningLate", () => {
  function setRunningLate({ senderId, dateId }: DateFixture, minutes: number): Promise<unknown> {
    return runAction(server, senderId, "setRunningLate", { dateId, minutes } as ActionInput<"setRunningLate">);
  }

  it("stores the latest delay and moves no deadline", async () => {
    const date = await createDateAtOffset(0);
    await setRunningLate(date, 5);

    await setRunningLate(date, 20);

    expect(await getDocument(server, "dates", date.dateId)).toMatchObject({
      runningLateMinutes: { [date.senderId]: 20 },
      deadlineAt: date.startAt + 45 * MINUTE_MS,
    });
  });

  it("notifies the other member and the venue once when it is repeated", async () => {
    const date = await createDateAtOffset(0);

    await setRunningLate(date, 10);
    await setRunningLate(date, 10);

    expect(await listNotificationsByParty(server, date)).toEqual({
      sender: [],
      recipient: ["runningLate"],
      venue: ["guestRunningLate"],
    });
  });

  it("rejects a delay that is not a preset", async () => {
    await expect(setRunningLate(await createDateAtOffset(0), 15)).rejects.toMatchObject({ reason: "invalidInput" });
  });

  it("rejects once check-in has closed", async () => {
    const date = await createDateAtOffset(30 * MINUTE_MS + 1);

    await expect(setRunningLate(date, 5)).rejects.toMatchObject({ reason: "runningLateUnavailable" });
  });
});

describe("markNoShow", () => {
  it("keeps the date confirmed 1 ms before 45 minutes have passed", async () => {
    const { dateId } = await createDateAtOffset(45 * MINUTE_MS - 1);

    await markNoShow(server, dateId);

    expect(await getDocument(server, "dates", dateId)).toMatchObject({ status: "confirmed" });
  });

  it("marks the date 45 minutes after the start", async () => {
    const { dateId } = await createDateAtOffset(45 * MINUTE_MS);

    await markNoShow(server, dateId);

    expect(await getDocument(server, "dates", dateId)).toMatchObject({ status: "noShow", deadlineAt: null });
  });

  it("ends the request with no photo access and no conversation", async () => {
    const date = await createDateAtOffset(45 * MINUTE_MS);

    await markNoShow(server, date.dateId);

    expect(await getPairDocument(server, date)).toMatchObject({
      liveRequestId: null,
      hasMet: false,
      conversationId: null,
    });
  });

  it("notifies both members once when it is repeated", async () => {
    const date = await createDateAtOffset(45 * MINUTE_MS);

    await markNoShow(server, date.dateId);
    await markNoShow(server, date.dateId);

    expect(await listNotificationsByParty(server, date)).toEqual({
      sender: ["dateNoShow"],
      recipient: ["dateNoShow"],
      venue: [],
    });
  });

  it("refunds only the member who checked in", async () => {
    const date = await createDateAtOffset(0);
    await checkInMember(server, date, date.recipientId);
    server.clock.advanceTime({ minutes: 45 });

    await markNoShow(server, date.dateId);

    expect(await countPlannedDates(server, date)).toEqual({ sender: 1, recipient: 0 });
  });

  it("refunds nobody if neither member checked in", async () => {
    const date = await createDateAtOffset(45 * MINUTE_MS);

    await markNoShow(server, date.dateId);

    expect(await countPlannedDates(server, date)).toEqual({ sender: 1, recipient: 1 });
  });

  it("leaves a checked-in date unchanged", async () => {
    const { dateId } = await createCheckedInDate(server);
    server.clock.advanceTime({ minutes: 45 });

    await markNoShow(server, dateId);

    expect(await getDocument(server, "dates", dateId)).toMatchObject({ status: "checkedIn" });
  });
});
