import type { CompanionMessage } from "@/domain/models/companion";
import { HOUR_MS } from "@/domain/time";
import { createMember } from "@/test/factories/accounts";
import {
  createCompletedDate,
  createConfirmedDate,
  createPendingRequest,
  type RequestFixture,
} from "@/test/factories/dates";
import { storeMessage } from "@/test/factories/messages";
import { addProfilePhoto } from "@/test/factories/photos";
import { deleteNotifications } from "@/test/support/bookingState";
import { listDocuments } from "@/test/support/documents";
import { runAction } from "@/test/support/runAction";
import { setUpTestServer } from "@/test/support/setUpTestServer";
import { START_TIME_MS } from "@/test/support/startTime";

const server = setUpTestServer();

describe("reportUser", () => {
  function reportRecipient(
    { senderId, recipientId }: Pick<RequestFixture, "senderId" | "recipientId">,
    details = "He kept insisting.",
  ) {
    return runAction(server, senderId, "reportUser", { userId: recipientId, reason: "harassment", details });
  }

  it("files an open report with a copy of the profile", async () => {
    const request = await createPendingRequest(server);

    await reportRecipient(request);

    expect(await listDocuments(server, "reports")).toMatchObject([
      {
        reporterId: request.senderId,
        targetUserId: request.recipientId,
        reason: "harassment",
        details: "He kept insisting.",
        status: "open",
        evidence: { profile: { firstName: "Theo", age: 31, city: "Bristol" } },
      },
    ]);
  });

  it("notifies nobody", async () => {
    const request = await createPendingRequest(server);
    await deleteNotifications(server);

    await reportRecipient(request);

    expect(await listDocuments(server, "notifications")).toEqual([]);
  });

  it("files one report when it is repeated", async () => {
    const request = await createPendingRequest(server);

    await reportRecipient(request);
    server.clock.advanceTime({ seconds: 20 });
    await reportRecipient(request);

    expect(await listDocuments(server, "reports")).toHaveLength(1);
  });

  it("files a second report with other details", async () => {
    const request = await createPendingRequest(server);

    await reportRecipient(request);
    await reportRecipient(request, "It happened again.");

    expect(await listDocuments(server, "reports")).toHaveLength(2);
  });

  it("keeps a photo that the member removes afterwards", async () => {
    const request = await createPendingRequest(server);
    const photoId = await addProfilePhoto(server, request.recipientId);

    await reportRecipient(request);
    await runAction(server, request.recipientId, "removeProfilePhoto", { photoId });

    const [report] = await listDocuments(server, "reports");
    expect([...server.blobStore.files.keys()]).toEqual([`reports/${report?.id}/${photoId}.jpg`]);
  });

  it("completes a failed photo copy when it is repeated", async () => {
    const request = await createPendingRequest(server);
    const photoId = await addProfilePhoto(server, request.recipientId);
    jest.spyOn(server.blobStore, "writeFile").mockRejectedValueOnce(new Error("Storage is unavailable"));
    await expect(reportRecipient(request)).rejects.toThrow("Storage is unavailable");

    await reportRecipient(request);

    const [report] = await listDocuments(server, "reports");
    expect([...server.blobStore.files.keys()]).toContain(`reports/${report?.id}/${photoId}.jpg`);
  });

  it("copies the member's late cancellations", async () => {
    const date = await createConfirmedDate(server);
    server.clock.setTime(date.startAt - HOUR_MS);
    await runAction(server, date.recipientId, "cancelDate", { dateId: date.dateId });

    await reportRecipient(date);

    expect(await listDocuments(server, "reports")).toMatchObject([
      { evidence: { lateCancellations: [{ isBlock: false }] } },
    ]);
  });

  it("keeps the text of a message that is unsent afterwards", async () => {
    const date = await createCompletedDate(server);
    const messageId = await storeMessage(server, date.conversationId, date.recipientId, "Answer me now");

    await reportRecipient(date);
    await server.getCollection("messages").doc(messageId).update({ body: "", unsent: true });

    const [report] = await listDocuments(server, "reports");
    expect(report?.evidence.messages).toEqual([
      { author: "target", body: "Answer me now", sentAt: server.clock.getCurrentTimeMs() },
    ]);
  });

  it("copies the newest 50 messages, oldest first", async () => {
    const date = await createCompletedDate(server);
    const bodies = Array.from({ length: 52 }, (_, index) => `Message ${index}`);
    for (const body of bodies) {
      server.clock.advanceTime({ seconds: 1 });
      await storeMessage(server, date.conversationId, date.senderId, body);
    }

    await reportRecipient(date);

    const [report] = await listDocuments(server, "reports");
    expect(report?.evidence.messages).toMatchObject(bodies.slice(2).map((body) => ({ author: "reporter", body })));
  });

  it("succeeds after the reported member has blocked the caller", async () => {
    const request = await createPendingRequest(server);
    await runAction(server, request.recipientId, "blockUser", { userId: request.senderId });

    await expect(reportRecipient(request)).resolves.toBeUndefined();
  });

  it("rejects a member with whom the caller has no history", async () => {
    const members = { senderId: await createMember(server), recipientId: await createMember(server) };

    await expect(reportRecipient(members)).rejects.toMatchObject({ reason: "notFound" });
  });

  it("rejects details of more than 1,000 characters", async () => {
    const result = reportRecipient(await createPendingRequest(server), "x".repeat(1001));

    await expect(result).rejects.toMatchObject({ reason: "invalidInput" });
  });
});

describe("reportCompanionMessage", () => {
  const input = { messageId: "message-1", reason: "inappropriateContent", details: "" } as const;

  async function createMemberWithMessage(author: CompanionMessage["author"]): Promise<string> {
    const userId = await createMember(server);
    const message = {
      id: input.messageId,
      userId,
      author,
      body: "Just lie.",
      dateId: null,
      otherUserId: null,
      createdAt: START_TIME_MS,
    };
    await server.getCollection("companionMessages").doc(message.id).set(message);
    return userId;
  }

  it("files a report with a copy of the reply and no target", async () => {
    const userId = await createMemberWithMessage("companion");

    await runAction(server, userId, "reportCompanionMessage", input);

    expect(await listDocuments(server, "reports")).toMatchObject([
      {
        reporterId: userId,
        targetUserId: null,
        evidence: { profile: null, messages: [{ author: "companion", body: "Just lie." }] },
      },
    ]);
  });

  it("rejects the member's own message", async () => {
    const result = runAction(server, await createMemberWithMessage("member"), "reportCompanionMessage", input);

    await expect(result).rejects.toMatchObject({ reason: "notFound" });
  });

  it("rejects a reply to another member", async () => {
    await createMemberWithMessage("companion");

    const result = runAction(server, await createMember(server), "reportCompanionMessage", input);

    await expect(result).rejects.toMatchObject({ reason: "notFound" });
  });
});
