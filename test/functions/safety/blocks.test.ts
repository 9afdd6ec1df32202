import { ERASED_USER_ID } from "@/domain/models/user";
import { createMember } from "@/test/factories/accounts";
import {
  checkInMember,
  createAcceptedRequest,
  createCheckedInDate,
  createCompletedDate,
  createConfirmedDate,
  createPendingRequest,
  type RequestFixture,
} from "@/test/factories/dates";
import { createMatch } from "@/test/factories/matches";
import {
  countPlannedDates,
  deleteNotifications,
  getPairDocument,
  listNotificationsByParty,
} from "@/test/support/bookingState";
import { getDocument, listDocuments } from "@/test/support/documents";
import { runAction } from "@/test/support/runAction";
import { setUpTestServer } from "@/test/support/setUpTestServer";
import { START_TIME_MS } from "@/test/support/startTime";

const server = setUpTestServer();

type Members = Pick<RequestFixture, "senderId" | "recipientId">;

function blockRecipient({ senderId, recipientId }: Members): Promise<unknown> {
  return runAction(server, senderId, "blockUser", { userId: recipientId });
}

function unblockRecipient({ senderId, recipientId }: Members): Promise<unknown> {
  return runAction(server, senderId, "unblockUser", { userId: recipientId });
}

async function createMatchedMembers(): Promise<Members> {
  const senderId = await createMember(server);
  const recipientId = await createMember(server, { firstName: "Theo" });
  await createMatch(server, senderId, recipientId);
  return { senderId, recipientId };
}

describe("blockUser", () => {
  it("stores one block with the first name, however often it is called", async () => {
    const members = await createMatchedMembers();

    await blockRecipient(members);
    server.clock.advanceTime({ seconds: 5 });
    await blockRecipient(members);

    expect(await listDocuments(server, "blocks")).toEqual([
      {
        blockerId: members.senderId,
        blockedId: members.recipientId,
        blockedFirstName: "Theo",
        createdAt: START_TIME_MS,
      },
    ]);
  });

  it("closes the matches of both members", async () => {
    const members = await createMatchedMembers();
    await createMatch(server, members.recipientId, members.senderId);

    await blockRecipient(members);

    expect(await listDocuments(server, "matches")).toMatchObject([{ status: "passed" }, { status: "passed" }]);
  });

  it("keeps the caller's other matches", async () => {
    const members = await createMatchedMembers();
    const matchId = await createMatch(server, members.senderId, await createMember(server));

    await blockRecipient(members);

    expect(await getDocument(server, "matches", matchId)).toMatchObject({ status: "new" });
  });

  it("excludes the caller from the blocked member's matches", async () => {
    const members = await createMatchedMembers();

    await blockRecipient(members);

    expect(await getDocument(server, "matchStates", members.recipientId)).toMatchObject({
      excludedUserIds: [members.senderId],
    });
  });

  it("announces the end of a pending request as an ordinary cancellation", async () => {
    const request = await createPendingRequest(server);
    await deleteNotifications(server);

    await blockRecipient(request);

    expect(await listNotificationsByParty(server, request)).toEqual({
      sender: [],
      recipient: ["requestCancelled"],
      venue: [],
    });
  });

  it("refunds an acceptance that has no table", async () => {
    const request = await createAcceptedRequest(server);

    await blockRecipient(request);

    expect(await countPlannedDates(server, request)).toEqual({ sender: 0, recipient: 0 });
  });

  it("keeps the block on the pair when it cancels a date", async () => {
    const date = await createConfirmedDate(server);

    await blockRecipient(date);

    expect(await getPairDocument(server, date)).toMatchObject({ blockedBy: [date.senderId], liveRequestId: null });
  });

  it("marks a late cancellation as a block, even after the other member has checked in", async () => {
    const date = await createConfirmedDate(server);
    server.clock.setTime(date.startAt);
    await checkInMember(server, date, date.recipientId);

    await blockRecipient(date);

    expect(await getDocument(server, "profiles", date.senderId)).toMatchObject({
      lateCancellations: [{ cancelledAt: date.startAt, isBlock: true }],
    });
  });

  it("leaves a checked-in date unchanged", async () => {
    const date = await createCheckedInDate(server);

    await blockRecipient(date);

    expect(await getDocument(server, "dates", date.dateId)).toMatchObject({ status: "checkedIn" });
  });

  it("closes the conversation", async () => {
    const date = await createCompletedDate(server);

    await blockRecipient(date);

    expect(await getDocument(server, "conversations", date.conversationId)).toMatchObject({ open: false });
  });

  it("ends access to summaries and photos", async () => {
    const date = await createCompletedDate(server);

    await blockRecipient(date);

    expect(await getPairDocument(server, date)).toEqual(
      expect.objectContaining({ hasMet: false, summaryAccessExpiresAt: {} }),
    );
  });

  it("stores nothing about a member who has requested deletion", async () => {
    const members = await createMatchedMembers();
    await server.getCollection("users").doc(members.recipientId).update({ status: "deleting" });

    await blockRecipient(members);

    expect(await listDocuments(server, "blocks")).toEqual([]);
  });

  it("succeeds for an erased member", async () => {
    const members = { senderId: await createMember(server), recipientId: ERASED_USER_ID };

    await expect(blockRecipient(members)).resolves.toBeUndefined();
  });

  it("rejects a member with whom the caller has no history", async () => {
    const members = { senderId: await createMember(server), recipientId: await createMember(server) };

    await expect(blockRecipient(members)).rejects.toMatchObject({ reason: "notFound" });
  });
});

describe("unblockUser", () => {
  it("removes only the caller's block", async () => {
    const members = await createMatchedMembers();
    await blockRecipient(members);
    await runAction(server, members.recipientId, "blockUser", { userId: members.senderId });

    await unblockRecipient(members);

    expect(await listDocuments(server, "blocks")).toMatchObject([{ blockerId: members.recipientId }]);
    expect(await getPairDocument(server, members)).toMatchObject({ blockedBy: [members.recipientId] });
  });

  it("restores neither the conversation nor any access", async () => {
    const date = await createCompletedDate(server);
    await blockRecipient(date);

    await unblockRecipient(date);

    expect(await getDocument(server, "conversations", date.conversationId)).toMatchObject({ open: false });
    expect(await getPairDocument(server, date)).toEqual(
      expect.objectContaining({ hasMet: false, summaryAccessExpiresAt: {} }),
    );
  });

  it("creates no pair for a member who was never blocked", async () => {
    await unblockRecipient({ senderId: await createMember(server), recipientId: await createMember(server) });

    expect(await listDocuments(server, "pairs")).toEqual([]);
  });
});
