import { getPairId } from "@/domain/pairs";
import { HOUR_MS } from "@/domain/time";
import { endPairActivity } from "@/functions/src/pairs/endPairActivity";
import { restoreConversation } from "@/functions/src/pairs/restoreConversation";
import { createCompletedDate, createConfirmedDate, createPendingRequest } from "@/test/factories/dates";
import { getDocument, listDocuments } from "@/test/support/documents";
import { runAction } from "@/test/support/runAction";
import { setUpTestServer } from "@/test/support/setUpTestServer";

const server = setUpTestServer();

async function createClosedConversation() {
  const date = await createCompletedDate(server);
  await endPairActivity(server, date.senderId, date.recipientId);
  return date;
}

describe("endPairActivity", () => {
  it("cancels a request that the member received", async () => {
    const { senderId, recipientId, requestId } = await createPendingRequest(server);

    await endPairActivity(server, recipientId, senderId);

    expect(await getDocument(server, "dateRequests", requestId)).toMatchObject({ status: "cancelled", isLive: false });
  });

  it("records no late cancellation", async () => {
    const { senderId, recipientId, startAt } = await createConfirmedDate(server);
    server.clock.setTime(startAt - HOUR_MS);

    await endPairActivity(server, senderId, recipientId);

    expect(await getDocument(server, "profiles", senderId)).toMatchObject({ lateCancellations: [] });
  });

  it("closes the conversation", async () => {
    const { conversationId } = await createClosedConversation();

    expect(await getDocument(server, "conversations", conversationId)).toMatchObject({ open: false });
  });

  it("creates no pair for two members with no history", async () => {
    await endPairActivity(server, "maya", "theo");

    expect(await listDocuments(server, "pairs")).toEqual([]);
  });
});

describe("restoreConversation", () => {
  it("reopens a conversation that endPairActivity closed", async () => {
    const { senderId, recipientId, conversationId } = await createClosedConversation();

    await restoreConversation(server, senderId, recipientId);

    expect(await getDocument(server, "conversations", conversationId)).toMatchObject({ open: true });
  });

  it("keeps it closed while the other member is suspended", async () => {
    const { senderId, recipientId, conversationId } = await createClosedConversation();
    await server.getCollection("users").doc(recipientId).update({ status: "suspended" });

    await restoreConversation(server, senderId, recipientId);

    expect(await getDocument(server, "conversations", conversationId)).toMatchObject({ open: false });
  });

  it("keeps it closed after a block, even one that was removed", async () => {
    const { senderId, recipientId, conversationId } = await createClosedConversation();
    await runAction(server, recipientId, "blockUser", { userId: senderId });
    await runAction(server, recipientId, "unblockUser", { userId: senderId });

    await restoreConversation(server, senderId, recipientId);

    expect(await getDocument(server, "conversations", conversationId)).toMatchObject({ open: false });
  });

  it("keeps it closed after feedback with met=false", async () => {
    const { senderId, recipientId, conversationId } = await createClosedConversation();
    await server
      .getCollection("pairs")
      .doc(getPairId([senderId, recipientId]))
      .update({ isMeetingDenied: true });

    await restoreConversation(server, senderId, recipientId);

    expect(await getDocument(server, "conversations", conversationId)).toMatchObject({ open: false });
  });
});
