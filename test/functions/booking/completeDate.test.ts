import { ERASED_USER_ID } from "@/domain/models/user";
import { getPairId } from "@/domain/pairs";
import { HOUR_MS } from "@/domain/time";
import { applyMeetingAnswer, loadCompletion } from "@/functions/src/booking/completeDate";
import { getDate } from "@/functions/src/booking/dateDocuments";
import { completeDueDate } from "@/functions/src/feedback/completeDueDate";
import {
  createCheckedInDate,
  createCompletedDate,
  createPendingRequest,
  type DateFixture,
} from "@/test/factories/dates";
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

function completeByDeadline({ dateId, startAt }: DateFixture): Promise<void> {
  server.clock.setTime(startAt + 2 * HOUR_MS);
  return completeDueDate(server, dateId);
}

async function submitAnswer({ dateId }: DateFixture, userId: string, { met }: { met: boolean }) {
  const context = { ...server, userId, user: await getDocument(server, "users", userId) };
  return server.firestore.runTransaction(async (transaction) => {
    const completion = await loadCompletion(context, transaction, await getDate(context, transaction, dateId));
    applyMeetingAnswer(context, transaction, completion, met);
  });
}

/** Advances the clock until the free weekly limit resets, then checks the same two members in again. */
function createNextCheckedInDate({ senderId, recipientId }: DateFixture): Promise<DateFixture> {
  server.clock.advanceTime({ days: 7 });
  return createCheckedInDate(server, { senderId, recipientId });
}

describe("completeDueDate", () => {
  it("keeps the date checked in 1 ms before 2 hours have passed", async () => {
    const { dateId } = await createCheckedInDate(server);
    server.clock.advanceTime({ hours: 2, milliseconds: -1 });

    await completeDueDate(server, dateId);

    expect(await getDocument(server, "dates", dateId)).toMatchObject({ status: "checkedIn" });
  });

  it("completes the date 2 hours after the start", async () => {
    const { dateId } = await createCompletedDate(server);

    expect(await getDocument(server, "dates", dateId)).toMatchObject({ status: "completed", deadlineAt: null });
  });

  it("ends the request and grants photo access", async () => {
    const date = await createCompletedDate(server);

    expect(await getPairDocument(server, date)).toMatchObject({ liveRequestId: null, hasMet: true });
  });

  it("opens a conversation that describes the date", async () => {
    const { dateId, startAt } = await createCompletedDate(server);

    expect(await listDocuments(server, "conversations")).toMatchObject([
      { open: true, dateId, venueName: "Marlowe’s", metAt: startAt },
    ]);
  });

  it("refunds no planned date", async () => {
    expect(await countPlannedDates(server, await createCompletedDate(server))).toEqual({ sender: 1, recipient: 1 });
  });

  it("notifies both members once when it is repeated", async () => {
    const date = await createCheckedInDate(server);
    await deleteNotifications(server);

    await completeByDeadline(date);
    await completeByDeadline(date);

    expect(await listNotificationsByParty(server, date)).toEqual({
      sender: ["dateCompleted"],
      recipient: ["dateCompleted"],
      venue: [],
    });
  });

  it("reuses the conversation for the pair's second date", async () => {
    const firstDate = await createCompletedDate(server);

    await completeByDeadline(await createNextCheckedInDate(firstDate));

    expect(await listDocuments(server, "conversations")).toMatchObject([{ open: true, dateId: firstDate.dateId }]);
  });

  it("reopens the conversation of a pair that meets again after an unblock", async () => {
    const firstDate = await createCompletedDate(server);
    await runAction(server, firstDate.senderId, "blockUser", { userId: firstDate.recipientId });
    await runAction(server, firstDate.senderId, "unblockUser", { userId: firstDate.recipientId });

    await completeByDeadline(await createNextCheckedInDate(firstDate));

    expect(await listDocuments(server, "conversations")).toMatchObject([{ open: true }]);
  });

  it("grants nothing after a block during the date", async () => {
    const date = await createCheckedInDate(server);
    await runAction(server, date.senderId, "blockUser", { userId: date.recipientId });

    await completeByDeadline(date);

    expect(await getPairDocument(server, date)).toMatchObject({
      liveRequestId: null,
      hasMet: false,
      conversationId: null,
    });
  });

  it("grants nothing once a member has requested deletion", async () => {
    const date = await createCheckedInDate(server);
    await server.getCollection("users").doc(date.senderId).update({ status: "deleting" });

    await completeByDeadline(date);

    expect(await getPairDocument(server, date)).toMatchObject({
      liveRequestId: null,
      hasMet: false,
      conversationId: null,
    });
  });

  it("creates the conversation closed while a member is suspended", async () => {
    const date = await createCheckedInDate(server);
    await server.getCollection("users").doc(date.senderId).update({ status: "suspended" });

    await completeByDeadline(date);

    expect(await listDocuments(server, "conversations")).toMatchObject([{ open: false }]);
  });

  it("creates no data for an erased member", async () => {
    const date = await createCheckedInDate(server);
    const { senderId, recipientId, dateId } = date;
    await server
      .getCollection("pairs")
      .doc(getPairId([senderId, recipientId]))
      .delete();
    await server
      .getCollection("dates")
      .doc(dateId)
      .update({ memberIds: [ERASED_USER_ID, recipientId] });
    await deleteNotifications(server);

    await completeByDeadline(date);

    expect(await listDocuments(server, "pairs")).toEqual([]);
    expect(await listDocuments(server, "notifications")).toMatchObject([{ userId: recipientId }]);
  });
});

describe("applyMeetingAnswer", () => {
  it("opens the conversation for met=true", async () => {
    const date = await createCheckedInDate(server);

    await submitAnswer(date, date.senderId, { met: true });

    expect(await listDocuments(server, "conversations")).toMatchObject([{ open: true }]);
  });

  it("notifies only the other member of the completion", async () => {
    const date = await createCheckedInDate(server);
    await deleteNotifications(server);

    await submitAnswer(date, date.senderId, { met: true });

    expect(await listNotificationsByParty(server, date)).toEqual({
      sender: [],
      recipient: ["dateCompleted"],
      venue: [],
    });
  });

  it("completes the date for met=false", async () => {
    const date = await createCheckedInDate(server);

    await submitAnswer(date, date.senderId, { met: false });

    expect(await getDocument(server, "dates", date.dateId)).toMatchObject({ status: "completed" });
  });

  it("opens no conversation when met=true follows met=false", async () => {
    const date = await createCheckedInDate(server);
    await submitAnswer(date, date.senderId, { met: false });

    await submitAnswer(date, date.recipientId, { met: true });

    expect(await listDocuments(server, "conversations")).toEqual([]);
  });

  it("closes the conversation when met=false arrives after the completion", async () => {
    const date = await createCompletedDate(server);

    await submitAnswer(date, date.recipientId, { met: false });

    expect(await listDocuments(server, "conversations")).toMatchObject([{ open: false }]);
  });

  it("keeps the conversation closed after a later date", async () => {
    const firstDate = await createCompletedDate(server);
    await submitAnswer(firstDate, firstDate.recipientId, { met: false });

    await completeByDeadline(await createNextCheckedInDate(firstDate));

    expect(await listDocuments(server, "conversations")).toMatchObject([{ open: false }]);
  });

  it("leaves the pair's newer request live", async () => {
    const date = await createCompletedDate(server);
    const { requestId } = await createPendingRequest(server, {
      senderId: date.senderId,
      recipientId: date.recipientId,
    });

    await submitAnswer(date, date.recipientId, { met: false });

    expect(await getPairDocument(server, date)).toMatchObject({ liveRequestId: requestId });
  });
});
